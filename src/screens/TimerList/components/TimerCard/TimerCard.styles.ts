import { StyleSheet } from 'react-native';
import { colors } from '../../../../constants/colors';
import { radii, sizes, spacing } from '../../../../constants/tokens';

const PADDING = 14;

export const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.md,
    borderRadius: radii.card,
    borderStartWidth: sizes.cardEdge,
    backgroundColor: colors.card,
  },
  body: { padding: PADDING, paddingBottom: spacing.md, gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: PADDING },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginEnd: 22,
  },
  // Fits the longest label, so the name wraps equally in every state.
  stateSlot: { minWidth: 84, alignItems: 'flex-end' },
  badge: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.md,
    backgroundColor: colors.background,
  },
  narrowBadge: { paddingHorizontal: spacing.xs, borderRadius: spacing.sm },
  // Fits a two-line detail, such as an end on an earlier day.
  statusRow: { minHeight: 32 },
  statusColumn: { alignItems: 'flex-start' },
  trailingDetail: { flex: 1, textAlign: 'right' },
  schedule: { gap: 6 },
  dayChips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  controls: { paddingHorizontal: PADDING, paddingBottom: PADDING },
  button: { paddingHorizontal: spacing.xs },
  // One position in every state, so a double tap cannot reach another button.
  mainButton: { flexGrow: 0, minWidth: '40%' },
  moreButton: { position: 'absolute', top: spacing.xs, end: 0 },
});
