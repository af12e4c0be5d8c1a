import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../../../components/AppText/AppText';
import { ProgressRing } from '../../../../components/ProgressRing/ProgressRing';
import { colors } from '../../../../constants/colors';
import { sharedStyles } from '../../../../constants/sharedStyles';
import { getProgress } from '../../../../domain/countdown';
import type { Timer } from '../../../../domain/timer';
import { useLayoutClass } from '../../../../hooks/useLayoutClass';
import { useToday } from '../../../../hooks/useToday';
import { describeRun } from '../../describeTimers';
import { Readout } from './Readout';
import { styles } from './TimerCard.styles';
import { getStateAppearance } from './stateAppearance';

interface CardSummaryProps {
  timer: Timer;
  isOnScreen: boolean;
}

export function CardSummary({ timer, isOnScreen }: CardSummaryProps) {
  const today = useToday();
  const { isNarrow } = useLayoutClass();
  const progress = useSharedValue(getProgress(timer, Date.now()));
  const { label, color, icon } = getStateAppearance(timer);
  const [firstNoteLine] = timer.note.split(/\r?\n/);

  return (
    <View style={styles.summary}>
      <ProgressRing
        size={isNarrow ? 52 : 64}
        color={color}
        icon={icon}
        progress={progress}
      />
      <View style={sharedStyles.fill}>
        <View style={styles.titleRow}>
          <AppText variant="subheading" style={styles.name}>
            {timer.name}
          </AppText>
          <View style={styles.stateSlot}>
            <AppText variant="badge" color={color} style={styles.badge}>
              {label}
            </AppText>
          </View>
        </View>
        {timer.note !== '' && (
          <AppText
            variant="caption"
            color={colors.secondaryText}
            numberOfLines={1}
          >
            {firstNoteLine}
          </AppText>
        )}
        <View style={!isNarrow && styles.timeRow}>
          <Readout timer={timer} isTicking={isOnScreen} progress={progress} />
          <AppText
            variant="caption"
            color={colors.secondaryText}
            isTabular
            style={!isNarrow && styles.runDetail}
          >
            {/* A blank line keeps the card's height equal in every state. */}
            {describeRun(timer, today) ?? ' '}
          </AppText>
        </View>
      </View>
    </View>
  );
}
