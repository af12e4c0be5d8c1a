import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { spacing } from '../../constants/tokens';
import { AppText } from '../AppText/AppText';
import { styles } from './ToastHost.styles';

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader finds it.
  error: ({ text1, isVisible }) =>
    isVisible && (
      <View role="alert" style={styles.toast}>
        <AppText variant="label">{text1}</AppText>
      </View>
    ),
};

/** `Toast.show` uses the host mounted last, so each modal layer has its own. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast type="error" config={toastConfig} topOffset={top + spacing.lg} />
  );
}
