import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { sharedStyles } from '../../constants/sharedStyles';
import { AppText } from '../AppText/AppText';
import { Touchable, type TouchableProps } from '../Button/Touchable';
import { styles } from './Modal.styles';

interface SheetRowProps extends TouchableProps {
  label: string;
  hint?: string;
  icon: LucideIcon;
  color?: string;
}

export function SheetRow({
  label,
  hint,
  icon: Icon,
  color,
  style,
  ...props
}: SheetRowProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      style={[styles.sheetRow, style]}
      {...props}
    >
      <Icon aria-hidden size={22} color={color ?? colors.secondaryText} />
      <View style={sharedStyles.fill}>
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color={colors.secondaryText} isTabular>
            {hint}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
