import type { StyleProp, TextStyle } from 'react-native';
import { colors } from '../../constants/colors';
import { SECOND_MS } from '../../domain/wallTime';
import { useNow } from '../../hooks/useNow';
import { useToday } from '../../hooks/useToday';
import { formatElapsed } from '../../utils/formatDuration';
import { formatMoment } from '../../utils/formatInstant';
import { AppText } from '../AppText/AppText';

interface EndedTimeProps {
  endedAt: number;
  style: StyleProp<TextStyle>;
}

export function EndedTime({ endedAt, style }: EndedTimeProps) {
  const today = useToday();
  const now = useNow(endedAt);
  const elapsedSec = Math.max(0, Math.floor((now - endedAt) / SECOND_MS));
  return (
    <AppText variant="label" color={colors.danger} isTabular style={style}>
      {`Ended ${formatMoment(endedAt, today)} · ${formatElapsed(elapsedSec)} ago`}
    </AppText>
  );
}
