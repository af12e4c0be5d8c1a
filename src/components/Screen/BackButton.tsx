import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { styles } from './Screen.styles';

export function BackButton({ label }: { label: string }) {
  const navigation = useNavigation();
  const { isLargeText } = useLayoutClass();

  function handlePress() {
    // A second tap can arrive during the closing transition.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  // A large label would wrap the title and leave no room above the keyboard.
  return isLargeText ? (
    <IconButton label={label} icon={X} variant="header" onPress={handlePress} />
  ) : (
    <Button
      label={label}
      variant="header"
      style={styles.backButton}
      onPress={handlePress}
    />
  );
}
