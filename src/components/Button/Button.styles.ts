import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/tokens';

const centeredControl = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.control,
} as const;

export const styles = StyleSheet.create({
  touchable: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
  button: {
    ...centeredControl,
    flexDirection: 'row',
    flexGrow: 1,
    maxWidth: '100%',
    gap: 6,
    padding: spacing.sm,
  },
  iconButton: centeredControl,
});

export const variantStyles = StyleSheet.create({
  primary: { backgroundColor: colors.primary },
  plain: { backgroundColor: colors.control },
  danger: { backgroundColor: colors.danger },
  inset: { backgroundColor: colors.background },
  header: { backgroundColor: colors.headerButton },
  transparent: {},
});

export type ButtonVariant = keyof typeof variantStyles;
