import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { colors } from '../../constants/colors';
import { sharedStyles } from '../../constants/sharedStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText/AppText';
import { styles } from './Modal.styles';

interface DialogProps {
  title: string;
  message: string;
  /** The dialog's buttons. */
  children: ReactNode;
}

export function Dialog({ title, message, children }: DialogProps) {
  useAnnouncement(title);
  return (
    <ScrollView
      style={styles.dialog}
      contentContainerStyle={styles.dialogContent}
    >
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color={colors.secondaryText}>{message}</AppText>
      <View style={[sharedStyles.wrappingRow, styles.dialogButtons]}>
        {children}
      </View>
    </ScrollView>
  );
}
