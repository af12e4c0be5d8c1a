import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Check from 'lucide-react-native/icons/check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { TimerCommand } from '../../domain/commands';
import { canExtend } from '../../domain/countdown';
import { getNextStart, getSkippedStart } from '../../domain/schedule';
import type { Timer } from '../../domain/timer';
import { formatExtendLabel } from '../../utils/formatDuration';
import { formatDayAndTime } from '../../utils/formatInstant';

interface TimerControl {
  label: string;
  command: TimerCommand;
  icon?: LucideIcon;
  disabled?: boolean;
}

interface MenuControl extends TimerControl {
  icon: LucideIcon;
  hint?: string;
}

const MENU_EXTEND_SEC = 300;

const RESET: TimerControl = { label: 'Reset', command: { type: 'reset' } };
const COMPLETE: TimerControl = {
  label: 'Complete',
  command: { type: 'complete' },
};

function getExtendControl(timer: Timer, extendSec: number): TimerControl {
  return {
    label: formatExtendLabel(extendSec),
    command: { type: 'extend', extendSec },
    disabled: !canExtend(timer, extendSec),
  };
}

/** Lists the card's buttons, the main one first. */
export function listCardControls(
  timer: Timer,
  extendSec: number,
): TimerControl[] {
  switch (timer.state) {
    case 'idle':
      return [{ label: 'Start', icon: Play, command: { type: 'start' } }];
    case 'running':
      return [
        { label: 'Pause', icon: Pause, command: { type: 'pause' } },
        getExtendControl(timer, extendSec),
      ];
    case 'paused':
      return [
        { label: 'Resume', icon: Play, command: { type: 'start' } },
        RESET,
        getExtendControl(timer, extendSec),
      ];
    case 'finished':
      return [
        {
          label: 'Stop alert',
          command: { type: 'stopAlert' },
          disabled: timer.openAlertAt === null,
        },
        RESET,
        COMPLETE,
      ];
    case 'completed':
      return [{ ...RESET, icon: RotateCcw }];
  }
}

function listSkipControls(timer: Timer, today: number): MenuControl[] {
  const skippedStart = getSkippedStart(timer);
  if (skippedStart !== null) {
    return [
      {
        label: 'Undo skip',
        hint: `Skipping the start ${formatDayAndTime(skippedStart.startAt, today)}`,
        icon: CalendarCheck,
        command: { type: 'undoSkip' },
      },
    ];
  }
  const nextStart = getNextStart(timer);
  if (nextStart === null) {
    return [];
  }
  return [
    {
      label: 'Skip next start',
      hint: `Due ${formatDayAndTime(nextStart.startAt, today)}`,
      icon: CalendarOff,
      command: { type: 'skipNextStart' },
    },
  ];
}

/** Lists the menu's commands. Reset and Complete appear if the card lacks them. */
export function listMenuControls(timer: Timer, today: number): MenuControl[] {
  const cardCommandTypes = listCardControls(timer, MENU_EXTEND_SEC).map(
    control => control.command.type,
  );
  const missingControls = [
    { ...RESET, icon: RotateCcw, disabled: timer.state === 'idle' },
    { ...COMPLETE, icon: Check, disabled: timer.state === 'completed' },
  ].filter(control => !cardCommandTypes.includes(control.command.type));
  return [
    { ...getExtendControl(timer, MENU_EXTEND_SEC), icon: ClockPlus },
    ...missingControls,
    ...listSkipControls(timer, today),
  ];
}
