import type { LucideIcon } from 'lucide-react-native';
import { colors } from '../../constants/colors';
import { sharedStyles } from '../../constants/sharedStyles';
import { AppText } from '../AppText/AppText';
import { type ButtonVariant, styles, variantStyles } from './Button.styles';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  /** What the button acts on; appended to the accessible name. */
  subject?: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isCompact?: boolean;
}

export function Button({
  label,
  subject,
  icon: Icon,
  variant = 'plain',
  isCompact = false,
  style,
  ...props
}: ButtonProps) {
  const color = variant === 'danger' ? colors.background : colors.text;
  return (
    <Touchable
      aria-label={subject === undefined ? label : `${label} ${subject}`}
      style={[styles.button, variantStyles[variant], style]}
      {...props}
    >
      {Icon && <Icon aria-hidden size={16} color={color} />}
      <AppText
        variant={isCompact ? 'smallLabel' : 'label'}
        color={color}
        style={sharedStyles.centeredText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
