import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import TimerIcon from 'lucide-react-native/icons/timer';
import { colors } from '../../../../constants/colors';
import { isRoutine } from '../../../../domain/schedule';
import type { Timer, TimerState } from '../../../../domain/timer';

interface StateAppearance {
  label: string;
  color: string;
  icon: LucideIcon;
}

const APPEARANCES: Record<TimerState, StateAppearance> = {
  idle: { label: 'Idle', color: colors.secondaryText, icon: Hourglass },
  running: { label: 'Running', color: colors.accent, icon: TimerIcon },
  paused: { label: 'Paused', color: colors.warning, icon: Pause },
  finished: { label: 'Finished', color: colors.danger, icon: Bell },
  completed: { label: 'Completed', color: colors.success, icon: Check },
};

export function getStateAppearance(timer: Timer): StateAppearance {
  return timer.state === 'idle' && isRoutine(timer)
    ? { ...APPEARANCES.idle, icon: Repeat }
    : APPEARANCES[timer.state];
}
