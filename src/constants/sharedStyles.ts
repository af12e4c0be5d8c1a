import { StyleSheet } from 'react-native';
import { colors } from './colors';
import { radii, sizes, spacing } from './tokens';

export const sharedStyles = StyleSheet.create({
  fill: { flex: 1 },
  centeredText: { textAlign: 'center' },
  column: { width: '100%', maxWidth: sizes.columnWidth, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
  sectionList: { padding: spacing.lg, gap: spacing.md },
  inputBox: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
