import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/tokens';

export const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    marginTop: 'auto',
    maxHeight: '88%',
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.card,
  },
  sheetHeader: { paddingHorizontal: 20, paddingTop: spacing.lg },
  sheetContent: {
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  sheetRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.xs,
  },
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '84%',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  dialogContent: { padding: 20, gap: spacing.sm },
  dialogButtons: { marginTop: spacing.md },
});
