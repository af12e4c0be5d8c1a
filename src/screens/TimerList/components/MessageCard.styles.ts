import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/tokens';

export const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, padding: spacing.lg },
  card: {
    marginVertical: 'auto',
    paddingHorizontal: spacing.xl,
    paddingVertical: 32,
  },
  // A button grows along its parent's main axis, which must be horizontal.
  action: {
    flexDirection: 'row',
    alignSelf: 'center',
    minWidth: 160,
    marginTop: spacing.sm,
  },
});
