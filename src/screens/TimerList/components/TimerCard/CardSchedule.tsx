import { View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { colors } from '../../../../constants/colors';
import { WEEKDAYS } from '../../../../constants/weekdays';
import { getSkippedStart } from '../../../../domain/schedule';
import type { Timer } from '../../../../domain/timer';
import { useLayoutClass } from '../../../../hooks/useLayoutClass';
import { useToday } from '../../../../hooks/useToday';
import { describeSchedule } from '../../describeTimers';
import { styles } from './TimerCard.styles';

export function CardSchedule({ timer }: { timer: Timer }) {
  const today = useToday();
  const { isNarrow } = useLayoutClass();
  const days = WEEKDAYS.filter(day => timer.repeatDays.includes(day.weekday));
  const isSuspended =
    timer.state === 'paused' || getSkippedStart(timer) !== null;

  return (
    <View style={styles.schedule}>
      <View style={styles.dayChips}>
        {days.map(({ name }) => (
          <AppText
            key={name}
            variant="badge"
            color={colors.accent}
            style={[styles.badge, isNarrow && styles.narrowBadge]}
          >
            {name.slice(0, 3)}
          </AppText>
        ))}
      </View>
      <AppText
        variant="caption"
        color={isSuspended ? colors.warning : colors.secondaryText}
        isTabular
      >
        {describeSchedule(timer, today)}
      </AppText>
    </View>
  );
}
