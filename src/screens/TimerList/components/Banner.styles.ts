import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/colors';
import { sizes, spacing } from '../../../constants/tokens';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderStartWidth: sizes.cardEdge,
    borderStartColor: colors.warning,
  },
  text: { flex: 1, gap: 2 },
  coverage: { marginBottom: spacing.md, paddingHorizontal: spacing.xs },
});
