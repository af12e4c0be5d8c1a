import type { LucideIcon } from 'lucide-react-native';
import { colors } from '../../constants/colors';
import { type ButtonVariant, styles, variantStyles } from './Button.styles';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: LucideIcon;
  iconSize?: number;
  variant: ButtonVariant;
}

export function IconButton({
  label,
  icon: Icon,
  iconSize = 20,
  variant,
  style,
  ...props
}: IconButtonProps) {
  const color = variant === 'transparent' ? colors.secondaryText : colors.text;
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, variantStyles[variant], style]}
      {...props}
    >
      <Icon aria-hidden size={iconSize} color={color} />
    </Touchable>
  );
}
