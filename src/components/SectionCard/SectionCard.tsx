import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { sharedStyles } from '../../constants/sharedStyles';
import { AppText } from '../AppText/AppText';

interface SectionCardProps {
  title: string;
  icon: LucideIcon;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  title,
  icon: Icon,
  accessory,
  children,
}: SectionCardProps) {
  return (
    <View style={sharedStyles.card}>
      <View style={sharedStyles.row}>
        <Icon aria-hidden size={15} color={colors.secondaryText} />
        <AppText
          role="heading"
          variant="overline"
          color={colors.secondaryText}
          style={sharedStyles.fill}
        >
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}
