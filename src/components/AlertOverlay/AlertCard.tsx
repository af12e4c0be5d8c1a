import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo } from 'react';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { sharedStyles } from '../../constants/sharedStyles';
import { canExtend } from '../../domain/countdown';
import type { Timer } from '../../domain/timer';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useStoreSelector } from '../../hooks/useStore';
import { useTimerCommand } from '../../hooks/useTimerCommand';
import { selectExtendSec } from '../../redux/selectors';
import { formatExtendLabel } from '../../utils/formatDuration';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { StaticRing } from '../ProgressRing/StaticRing';
import { styles } from './AlertOverlay.styles';
import { EndedTime } from './EndedTime';

interface AlertCardProps {
  timer: Timer;
  endedAt: number;
  isProminent: boolean;
}

/** A longer note goes below the buttons, so that Stop stays in view. */
const MAX_SHORT_NOTE_LENGTH = 80;

function AlertCardView({ timer, endedAt, isProminent }: AlertCardProps) {
  const sendCommand = useTimerCommand(timer.id);
  const extendSec = useStoreSelector(selectExtendSec);
  const { isShort } = useLayoutClass();
  const textStyle = isProminent && sharedStyles.centeredText;
  const buttonProps = { subject: timer.name, style: styles.button };
  const isNoteLong =
    timer.note.length > MAX_SHORT_NOTE_LENGTH || timer.note.includes('\n');
  const note = timer.note !== '' && (
    <AppText color={colors.secondaryText} style={!isNoteLong && textStyle}>
      {timer.note}
    </AppText>
  );

  return (
    <View
      testID="alert-card"
      style={[
        sharedStyles.card,
        styles.card,
        isProminent && styles.prominentCard,
      ]}
    >
      {isProminent && !isShort && (
        <StaticRing
          size={104}
          fraction={1}
          color={colors.danger}
          icon={BellRing}
        />
      )}
      <View style={styles.details}>
        <AppText variant={isProminent ? 'title' : 'heading'} style={textStyle}>
          {timer.name}
        </AppText>
        {!isNoteLong && note}
        <EndedTime endedAt={endedAt} style={textStyle} />
      </View>
      <View style={sharedStyles.wrappingRow}>
        <Button
          {...buttonProps}
          label="Stop"
          variant="primary"
          onPress={() => sendCommand({ type: 'stopAlert' })}
        />
        {/* After an auto-start these two would act on the new run. */}
        {timer.state === 'finished' && (
          <>
            <Button
              {...buttonProps}
              label={formatExtendLabel(extendSec)}
              disabled={!canExtend(timer, extendSec)}
              onPress={() => sendCommand({ type: 'extend', extendSec })}
            />
            <Button
              {...buttonProps}
              label="Complete"
              onPress={() => sendCommand({ type: 'complete' })}
            />
          </>
        )}
      </View>
      {isNoteLong && note}
    </View>
  );
}

export const AlertCard = memo(AlertCardView);
