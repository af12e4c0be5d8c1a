import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/colors';
import { radii, spacing } from '../../../constants/tokens';

const BUTTON_SIZE = 60;
const MARGIN = 20;

/** The space that scrolling content leaves for the floating button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + MARGIN + spacing.xs;

export const styles = StyleSheet.create({
  floating: { position: 'absolute', end: MARGIN, bottom: MARGIN },
  floatingButton: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  docked: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: MARGIN,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
});
