import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo } from 'react';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { sharedStyles } from '../../constants/sharedStyles';
import { canExtend } from '../../domain/countdown';
import type { Timer } from '../../domain/timer';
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

function AlertCardView({ timer, endedAt, isProminent }: AlertCardProps) {
  const runCommand = useTimerCommand(timer.id);
  const extendSec = useStoreSelector(selectExtendSec);
  const textStyle = isProminent && sharedStyles.centeredText;
  const buttonProps = { subject: timer.name, style: styles.button };

  return (
    <View
      testID="alert-card"
      style={[
        sharedStyles.card,
        styles.card,
        isProminent && styles.prominentCard,
      ]}
    >
      {isProminent && (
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
        {timer.note !== '' && (
          <AppText color={colors.secondaryText} style={textStyle}>
            {timer.note}
          </AppText>
        )}
        <EndedTime endedAt={endedAt} style={textStyle} />
      </View>
      <View style={sharedStyles.wrappingRow}>
        <Button
          {...buttonProps}
          label="Stop"
          variant="primary"
          onPress={() => runCommand({ type: 'stopAlert' })}
        />
        {/* After an auto-start these two would act on the new run. */}
        {timer.state === 'finished' && (
          <>
            <Button
              {...buttonProps}
              label={formatExtendLabel(extendSec)}
              disabled={!canExtend(timer, extendSec)}
              onPress={() => runCommand({ type: 'extend', extendSec })}
            />
            <Button
              {...buttonProps}
              label="Complete"
              onPress={() => runCommand({ type: 'complete' })}
            />
          </>
        )}
      </View>
    </View>
  );
}

export const AlertCard = memo(AlertCardView);
