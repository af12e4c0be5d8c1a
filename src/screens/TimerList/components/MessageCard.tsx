import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { colors } from '../../../constants/colors';
import { sharedStyles } from '../../../constants/sharedStyles';
import { styles } from './MessageCard.styles';

interface MessageCardProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The button that says what to do next. */
  children: ReactNode;
}

/** Replaces the list when there are no cards to show. */
export function MessageCard({
  illustration,
  title,
  message,
  children,
}: MessageCardProps) {
  return (
    <View style={[sharedStyles.card, styles.card]}>
      {illustration}
      <AppText
        role="heading"
        variant="heading"
        style={sharedStyles.centeredText}
      >
        {title}
      </AppText>
      <AppText color={colors.secondaryText} style={sharedStyles.centeredText}>
        {message}
      </AppText>
      <View style={styles.action}>{children}</View>
    </View>
  );
}
