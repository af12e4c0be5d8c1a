import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { StaticRing } from '../../../components/ProgressRing/StaticRing';
import { colors } from '../../../constants/colors';
import { useStoreDispatch } from '../../../hooks/useStore';
import { requestLoad } from '../../../redux/slices/storageSlice';
import { MessageCard } from './MessageCard';
import { styles } from './MessageCard.styles';

export function LoadError() {
  const dispatch = useStoreDispatch();
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <MessageCard
        illustration={
          <StaticRing
            size={96}
            fraction={1}
            color={colors.warning}
            icon={TriangleAlert}
          />
        }
        title="Couldn't open your timers"
        message="The phone's storage couldn't be read. Nothing has been changed or deleted."
      >
        <Button
          label="Try again"
          variant="primary"
          onPress={() => dispatch(requestLoad())}
        />
      </MessageCard>
    </ScrollView>
  );
}
