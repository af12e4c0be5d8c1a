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

const MAX_INLINE_NAME_LENGTH = 24;
const MAX_INLINE_WORD_LENGTH = 12;

function fitsBesideBadge(name: string): boolean {
  return (
    name.length <= MAX_INLINE_NAME_LENGTH &&
    name.split(' ').every(word => word.length <= MAX_INLINE_WORD_LENGTH)
  );
}

export function CardSummary({ timer }: { timer: Timer }) {
  const today = useToday();
  const { isNarrow, isLargeText } = useLayoutClass();
  const progress = useSharedValue(getProgress(timer, Date.now()));
  const { label, color, icon } = getStateAppearance(timer);
  const isStacked = isNarrow || !fitsBesideBadge(timer.name);

  const ring = (
    <ProgressRing
      size={isNarrow ? 56 : 64}
      color={color}
      icon={icon}
      progress={progress}
    />
  );
  const name = (
    <AppText variant="subheading" style={sharedStyles.fill}>
      {timer.name}
    </AppText>
  );
  const stateBadge = (
    <AppText variant="badge" color={color} style={styles.badge}>
      {label}
    </AppText>
  );
  const note = timer.note !== '' && (
    <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
      {timer.note.split(/\r?\n/)[0]}
    </AppText>
  );
  const readout = <Readout timer={timer} progress={progress} />;
  const runDetail = (
    <AppText
      variant="caption"
      color={colors.secondaryText}
      isTabular
      style={!isStacked && styles.trailingDetail}
    >
      {/* A blank line keeps the card's height equal in every state. */}
      {describeRun(timer, today) ?? ' '}
    </AppText>
  );

  if (isStacked) {
    return (
      <>
        <View>
          <View style={styles.titleRow}>{name}</View>
          {note}
        </View>
        <View style={styles.summary}>
          {ring}
          <View style={sharedStyles.fill}>
            {readout}
            <View
              style={
                isLargeText
                  ? styles.statusColumn
                  : [sharedStyles.row, styles.statusRow]
              }
            >
              {stateBadge}
              {runDetail}
            </View>
          </View>
        </View>
      </>
    );
  }
  return (
    <View style={styles.summary}>
      {ring}
      <View style={sharedStyles.fill}>
        <View style={styles.titleRow}>
          {name}
          <View style={styles.stateSlot}>{stateBadge}</View>
        </View>
        {note}
        <View style={sharedStyles.row}>
          {readout}
          {runDetail}
        </View>
      </View>
    </View>
  );
}
