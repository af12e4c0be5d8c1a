import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Touchable } from '../../../components/Button/Touchable';
import { colors } from '../../../constants/colors';
import { sharedStyles } from '../../../constants/sharedStyles';
import { styles } from './Banner.styles';

interface BannerProps {
  title: string;
  message: string;
  icon: LucideIcon;
  actionIcon: LucideIcon;
  onPress: () => void;
}

export function Banner({
  title,
  message,
  icon: Icon,
  actionIcon: ActionIcon,
  onPress,
}: BannerProps) {
  return (
    <Touchable style={[sharedStyles.card, styles.banner]} onPress={onPress}>
      <Icon aria-hidden size={22} color={colors.warning} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {message}
        </AppText>
      </View>
      <ActionIcon aria-hidden size={18} color={colors.secondaryText} />
    </Touchable>
  );
}
