import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/tokens';

export const styles = StyleSheet.create({
  input: { color: colors.text },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  number: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
