import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../../components/Button/IconButton';
import { Touchable } from '../../../../components/Button/Touchable';
import { isRoutine } from '../../../../domain/schedule';
import type { Timer } from '../../../../domain/timer';
import { CardControls } from './CardControls';
import { CardSchedule } from './CardSchedule';
import { CardSummary } from './CardSummary';
import { styles } from './TimerCard.styles';
import { getStateAppearance } from './stateAppearance';

interface TimerCardProps {
  timer: Timer;
  onEdit: (timerId: string) => void;
  onOpenMenu: (timerId: string) => void;
}

function TimerCardView({ timer, onEdit, onOpenMenu }: TimerCardProps) {
  const { color } = getStateAppearance(timer);
  return (
    <View
      testID="timer-card"
      style={[styles.card, { borderStartColor: color }]}
    >
      {/* The accessible name is the text inside, so it follows each tick. */}
      <Touchable
        accessibilityHint="Opens the editor"
        style={styles.body}
        onPress={() => onEdit(timer.id)}
        onLongPress={() => onOpenMenu(timer.id)}
      >
        <CardSummary timer={timer} />
        {isRoutine(timer) && <CardSchedule timer={timer} />}
      </Touchable>
      <CardControls timer={timer} />
      <IconButton
        label={`More ${timer.name}`}
        icon={EllipsisVertical}
        variant="transparent"
        style={styles.moreButton}
        onPress={() => onOpenMenu(timer.id)}
      />
    </View>
  );
}

export const TimerCard = memo(TimerCardView);
