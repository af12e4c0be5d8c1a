import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectScrollTargetId } from '../redux/selectors';
import { useStoreSelector } from './useStore';

/** Returns to the list when it has a timer to show, such as a tapped alert's. */
export function useReturnToScrollTarget(isEnabled: boolean): void {
  const navigation = useNavigation();
  const hasTarget = useStoreSelector(selectScrollTargetId) !== null;

  useEffect(() => {
    if (isEnabled && hasTarget && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isEnabled, hasTarget, navigation]);
}
