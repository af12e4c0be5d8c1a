import type { TimerCommand } from '../domain/commands';
import { runCommand } from '../redux/slices/timersSlice';
import { useStoreDispatch } from './useStore';

export function useTimerCommand(timerId: string) {
  const dispatch = useStoreDispatch();
  return (command: TimerCommand) => {
    dispatch(runCommand({ timerIds: [timerId], command }));
  };
}
