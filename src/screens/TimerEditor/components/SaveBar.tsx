import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import uuid from 'react-native-uuid';
import { Button } from '../../../components/Button/Button';
import { Dialog } from '../../../components/Modal/Dialog';
import { ModalLayer } from '../../../components/Modal/ModalLayer';
import { sharedStyles } from '../../../constants/sharedStyles';
import { isInProgress } from '../../../domain/countdown';
import type { Timer } from '../../../domain/timer';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { useStoreDispatch } from '../../../hooks/useStore';
import { setScrollTarget } from '../../../redux/slices/runtimeSlice';
import {
  addTimer,
  runCommand,
  updateTimer,
} from '../../../redux/slices/timersSlice';
import { styles } from '../TimerEditor.styles';
import type { TimerForm } from '../useTimerForm';

interface SaveBarProps {
  form: TimerForm;
  /** The stored timer in its current state, or undefined for a new one. */
  timer: Timer | undefined;
}

const RESET_QUESTION = 'Apply now and reset?';

export function SaveBar({ form, timer }: SaveBarProps) {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { isLargeText } = useLayoutClass();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const hasSaved = useRef(false);
  const hasRunInProgress = timer !== undefined && isInProgress(timer);

  function closeDialog() {
    setIsConfirmingReset(false);
  }

  function saveTimer({ shouldStart }: { shouldStart: boolean }) {
    if (hasSaved.current) {
      return;
    }
    hasSaved.current = true;
    const timerId = timer?.id ?? uuid.v4();
    dispatch(
      timer
        ? updateTimer({ timerId, changes: form.changedFields })
        : addTimer({ timerId, fields: form.fields }),
    );
    if (shouldStart) {
      dispatch(runCommand({ timerIds: [timerId], command: { type: 'start' } }));
    }
    closeDialog();
    navigation.goBack();
    dispatch(setScrollTarget(timerId));
  }

  function submitForm(options: { shouldStart: boolean }) {
    if (!form.validateForm()) {
      return;
    }
    if (hasRunInProgress && 'durationSec' in form.changedFields) {
      setIsConfirmingReset(true);
    } else {
      saveTimer(options);
    }
  }

  return (
    <View
      style={[
        sharedStyles.wrappingRow,
        styles.saveBar,
        { marginBottom: bottom },
      ]}
    >
      <Button
        label="Save"
        variant={hasRunInProgress ? 'primary' : 'plain'}
        isCompact={isLargeText}
        style={!isLargeText && styles.saveButton}
        onPress={() => submitForm({ shouldStart: false })}
      />
      {!hasRunInProgress && (
        <Button
          label="Save and start"
          icon={isLargeText ? undefined : Play}
          variant="primary"
          isCompact={isLargeText}
          style={!isLargeText && styles.saveButton}
          onPress={() => submitForm({ shouldStart: true })}
        />
      )}
      {isConfirmingReset && (
        <ModalLayer label={RESET_QUESTION} onClose={closeDialog}>
          <Dialog
            title={RESET_QUESTION}
            message="The current run ends, and the timer is reset to the new duration."
          >
            <Button label="Keep editing" onPress={closeDialog} />
            <Button
              label="Apply and reset"
              variant="primary"
              onPress={() => saveTimer({ shouldStart: false })}
            />
          </Dialog>
        </ModalLayer>
      )}
    </View>
  );
}
