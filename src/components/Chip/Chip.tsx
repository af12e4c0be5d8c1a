import { colors } from '../../constants/colors';
import { AppText } from '../AppText/AppText';
import { Touchable, type TouchableProps } from '../Button/Touchable';
import { styles } from './Chip.styles';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected: boolean;
}

export function Chip({ label, isSelected, style, ...props }: ChipProps) {
  const isCheckable = props.role === 'checkbox' || props.role === 'radio';
  return (
    <Touchable
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      accessibilityState={{ selected: !isCheckable && isSelected }}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      <AppText
        variant="smallLabel"
        color={isSelected ? colors.text : colors.controlText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
