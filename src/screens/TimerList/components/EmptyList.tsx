import Plus from 'lucide-react-native/icons/plus';
import TimerIcon from 'lucide-react-native/icons/timer';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button/Button';
import { StaticRing } from '../../../components/ProgressRing/StaticRing';
import { colors } from '../../../constants/colors';
import { ADD_BUTTON_CLEARANCE } from './AddButton.styles';
import { Banners } from './Banners';
import { MessageCard } from './MessageCard';
import { styles } from './MessageCard.styles';

export function EmptyList({ onCreate }: { onCreate: () => void }) {
  const paddingBottom = useSafeAreaInsets().bottom + ADD_BUTTON_CLEARANCE;
  return (
    <ScrollView
      contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
    >
      <Banners />
      <MessageCard
        illustration={
          <StaticRing
            size={96}
            fraction={0.7}
            color={colors.accent}
            icon={TimerIcon}
          />
        }
        title="No timers yet"
        message="Make one for each dish, subject or set, and run them side by side."
      >
        <Button
          label="Create"
          icon={Plus}
          variant="primary"
          onPress={onCreate}
        />
      </MessageCard>
    </ScrollView>
  );
}
