import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { colors } from '../../../constants/colors';
import { PAUSED_ROUTINE_HINT } from '../../../constants/messages';
import { sharedStyles } from '../../../constants/sharedStyles';
import { createTimer, editTimer } from '../../../domain/editing/editTimer';
import { getNextStart, isRoutine } from '../../../domain/schedule';
import type { Timer } from '../../../domain/timer';
import { MINUTE_MS, getLocalDay } from '../../../domain/wallTime';
import { useNow } from '../../../hooks/useNow';
import { useStoreSelector } from '../../../hooks/useStore';
import { selectIsForeground } from '../../../redux/selectors';
import { formatDelay } from '../../../utils/formatDuration';
import { formatDayAndTime } from '../../../utils/formatInstant';
import type { TimerForm } from '../useTimerForm';

interface NextStartPreviewProps {
  form: TimerForm;
  timer: Timer | undefined;
}

const EPOCH = 0;

function describeNextStart(routine: Timer, now: number): string {
  const nextStart = getNextStart(routine);
  if (nextStart === null) {
    return PAUSED_ROUTINE_HINT;
  }
  const time = formatDayAndTime(nextStart.startAt, getLocalDay(now));
  return `Next start ${time}, in ${formatDelay(nextStart.startAt - now)}`;
}

/** Shows when the timer would next start if it were saved now. */
export function NextStartPreview({ form, timer }: NextStartPreviewProps) {
  const isForeground = useStoreSelector(selectIsForeground);
  const now = useNow(isForeground ? EPOCH : null, MINUTE_MS);
  const preview = timer
    ? editTimer(timer, form.changedFields, now)
    : createTimer('preview', form.fields, now);

  if (!isRoutine(preview)) {
    return null;
  }
  return (
    <View style={sharedStyles.row}>
      <CalendarClock aria-hidden size={16} color={colors.accent} />
      <AppText
        variant="caption"
        color={colors.accent}
        isTabular
        style={sharedStyles.fill}
      >
        {describeNextStart(preview, now)}
      </AppText>
    </View>
  );
}
