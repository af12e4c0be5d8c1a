import { Text, type TextProps } from 'react-native';
import { colors } from '../../constants/colors';
import { type TextVariant, getMaxFontScale } from '../../constants/tokens';
import { styles } from './AppText.styles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  /** Gives all digits one width, so that a changing time does not shift. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isTabular = false,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.base,
        styles[variant],
        isTabular && styles.tabular,
        { color },
        style,
      ]}
      {...props}
    />
  );
}
