import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { Button } from '../../../components/Button/Button';
import { BottomSheet } from '../../../components/Modal/BottomSheet';
import { Dialog } from '../../../components/Modal/Dialog';
import { ModalLayer } from '../../../components/Modal/ModalLayer';
import { SheetRow } from '../../../components/Modal/SheetRow';
import { colors } from '../../../constants/colors';
import { TIMER_LIMIT_HINT } from '../../../constants/messages';
import type { Timer } from '../../../domain/timer';
import { canAddTimer } from '../../../domain/timerList';
import { useStoreDispatch, useStoreSelector } from '../../../hooks/useStore';
import { useTimerCommand } from '../../../hooks/useTimerCommand';
import { useToday } from '../../../hooks/useToday';
import { setScrollTarget } from '../../../redux/slices/runtimeSlice';
import { deleteTimer, duplicateTimer } from '../../../redux/slices/timersSlice';
import { listMenuControls } from '../timerControls';

interface TimerMenuProps {
  timer: Timer;
  onEdit: () => void;
  onClose: () => void;
}

export function TimerMenu({ timer, onEdit, onClose }: TimerMenuProps) {
  const dispatch = useStoreDispatch();
  const sendCommand = useTimerCommand(timer.id);
  const today = useToday();
  const canDuplicate = useStoreSelector(state => canAddTimer(state.timers));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };

  function addDuplicate() {
    const duplicateId = uuid.v4();
    dispatch(duplicateTimer({ timerId: timer.id, duplicateId }));
    dispatch(setScrollTarget(duplicateId));
  }

  return (
    <ModalLayer label={timer.name} onClose={onClose}>
      {isConfirmingDelete ? (
        <Dialog
          title={`Delete ${timer.name}?`}
          message="The timer and its alerts are removed. This can't be undone."
        >
          <Button label="Cancel" onPress={onClose} />
          <Button
            label="Delete"
            variant="danger"
            onPress={closeAndRun(() => dispatch(deleteTimer(timer.id)))}
          />
        </Dialog>
      ) : (
        <BottomSheet title={timer.name} onClose={onClose}>
          <SheetRow label="Edit" icon={Pencil} onPress={closeAndRun(onEdit)} />
          <SheetRow
            label="Duplicate"
            icon={Copy}
            hint={canDuplicate ? undefined : TIMER_LIMIT_HINT}
            disabled={!canDuplicate}
            onPress={closeAndRun(addDuplicate)}
          />
          {listMenuControls(timer, today).map(({ command, ...control }) => (
            <SheetRow
              key={command.type}
              {...control}
              onPress={closeAndRun(() => sendCommand(command))}
            />
          ))}
          <SheetRow
            label="Delete"
            icon={Trash}
            color={colors.danger}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </BottomSheet>
      )}
    </ModalLayer>
  );
}
