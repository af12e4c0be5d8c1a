import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useStoreSelector } from '../../hooks/useStore';
import { ToastHost } from './ToastHost';

const MESSAGE = "Couldn't save, retrying";

export function SaveFailureToast() {
  const failureCount = useStoreSelector(
    state => state.storage.writeFailureCount,
  );
  // The store outlives an Android activity, so earlier failures are excluded.
  const [initialCount] = useState(failureCount);

  useEffect(() => {
    if (failureCount > initialCount) {
      Toast.show({ text1: MESSAGE });
      AccessibilityInfo.announceForAccessibility(MESSAGE);
    }
  }, [failureCount, initialCount]);

  return <ToastHost />;
}
