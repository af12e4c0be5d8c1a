import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedStyles } from '../../constants/sharedStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { styles } from './Modal.styles';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <View
      style={[sharedStyles.column, styles.sheet, { paddingBottom: bottom }]}
    >
      <View style={[sharedStyles.row, styles.sheetHeader]}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={sharedStyles.fill}
        >
          {title}
        </AppText>
        <IconButton
          label="Close"
          icon={X}
          variant="transparent"
          onPress={onClose}
        />
      </View>
      <ScrollView contentContainerStyle={styles.sheetContent}>
        {children}
      </ScrollView>
    </View>
  );
}
