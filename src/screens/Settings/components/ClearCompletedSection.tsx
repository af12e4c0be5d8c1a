import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { Dialog } from '../../../components/Modal/Dialog';
import { ModalLayer } from '../../../components/Modal/ModalLayer';
import { SectionCard } from '../../../components/SectionCard/SectionCard';
import { colors } from '../../../constants/colors';
import { sharedStyles } from '../../../constants/sharedStyles';
import { isRoutine } from '../../../domain/schedule';
import { useStoreDispatch, useStoreSelector } from '../../../hooks/useStore';
import { selectTimers } from '../../../redux/selectors';
import { clearCompleted } from '../../../redux/slices/timersSlice';

const KEEP_QUESTION = 'Keep repeating timers?';

function describeCompletedCount(count: number): string {
  if (count === 0) {
    return 'No completed timers.';
  }
  return count === 1 ? '1 completed timer.' : `${count} completed timers.`;
}

function describeRoutineCount(count: number): string {
  return count === 1
    ? 'One completed timer repeats weekly. If you keep it, it is reset and stays on its schedule.'
    : `${count} completed timers repeat weekly. If you keep them, they are reset and stay on their schedules.`;
}

export function ClearCompletedSection() {
  const dispatch = useStoreDispatch();
  const timers = useStoreSelector(selectTimers);
  const [isConfirming, setIsConfirming] = useState(false);
  const completedTimers = timers.filter(timer => timer.state === 'completed');
  const routineCount = completedTimers.filter(isRoutine).length;

  function closeDialog() {
    setIsConfirming(false);
  }

  function clearTimers(options: { keepRoutines: boolean }) {
    dispatch(clearCompleted(options));
    AccessibilityInfo.announceForAccessibility('Completed timers cleared');
    closeDialog();
  }

  function handlePress() {
    if (routineCount > 0) {
      setIsConfirming(true);
    } else {
      clearTimers({ keepRoutines: true });
    }
  }

  return (
    <SectionCard title="Tidy up" icon={ListChecks}>
      <AppText color={colors.secondaryText}>
        {describeCompletedCount(completedTimers.length)}
      </AppText>
      <View style={sharedStyles.row}>
        <Button
          label="Clear completed timers"
          disabled={completedTimers.length === 0}
          onPress={handlePress}
        />
      </View>
      {isConfirming && (
        <ModalLayer label={KEEP_QUESTION} onClose={closeDialog}>
          <Dialog
            title={KEEP_QUESTION}
            message={describeRoutineCount(routineCount)}
          >
            <Button
              label="Keep repeating timers"
              variant="primary"
              onPress={() => clearTimers({ keepRoutines: true })}
            />
            <Button
              label="Remove all"
              variant="danger"
              onPress={() => clearTimers({ keepRoutines: false })}
            />
            <Button label="Cancel" onPress={closeDialog} />
          </Dialog>
        </ModalLayer>
      )}
    </SectionCard>
  );
}
