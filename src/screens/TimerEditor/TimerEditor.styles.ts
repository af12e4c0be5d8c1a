import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/tokens';

export const styles = StyleSheet.create({
  fieldGroup: { gap: spacing.sm },
  centeredRow: { alignItems: 'center' },
  errorMessage: { flexGrow: 4, flexBasis: 120 },
  noteInput: { minHeight: 68, textAlignVertical: 'top' },
  durationRow: { flexDirection: 'row', gap: spacing.sm },
  durationUnit: { flex: 1, gap: spacing.xs },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  presetInTwoRows: { minWidth: '30%' },
  // Seven 44 pt targets need part of the card's padding on a 375 pt screen.
  dayRow: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginHorizontal: -spacing.sm,
  },
  day: { flexGrow: 0 },
  dayInTwoRows: { flexBasis: '23%' },
  startTimeLabel: { flexGrow: 4 },
  startTimeInputs: { flexGrow: 1, flexBasis: 130 },
  startTimeInput: { flex: 1, minWidth: 0 },
  saveBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
  saveButton: { minWidth: '42%', minHeight: 48 },
});
