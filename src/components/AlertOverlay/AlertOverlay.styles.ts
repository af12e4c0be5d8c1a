import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/tokens';

const BUTTON_HEIGHT = 52;

export const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.alertBackdrop },
  stack: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    gap: spacing.md,
  },
  nonInteractive: { pointerEvents: 'none' },
  title: { flexShrink: 0, textAlign: 'center' },
  list: { flexGrow: 0 },
  cards: { gap: spacing.md },
  card: { borderWidth: 1, borderColor: colors.control },
  prominentCard: { paddingTop: spacing.xl, borderColor: colors.danger },
  details: { gap: 6 },
  button: { minWidth: '28%', minHeight: BUTTON_HEIGHT },
  stopAll: { flexGrow: 0, minHeight: BUTTON_HEIGHT },
});
