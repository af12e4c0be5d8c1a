import Animated from 'react-native-reanimated';
import { Button } from '../../../../components/Button/Button';
import { sharedStyles } from '../../../../constants/sharedStyles';
import type { Timer } from '../../../../domain/timer';
import { useLayoutClass } from '../../../../hooks/useLayoutClass';
import { useStoreSelector } from '../../../../hooks/useStore';
import { useTimerCommand } from '../../../../hooks/useTimerCommand';
import { selectExtendSec } from '../../../../redux/selectors';
import { listCardControls } from '../../timerControls';
import { styles } from './TimerCard.styles';
import { useStateChangeFade } from './useStateChangeFade';

export function CardControls({ timer }: { timer: Timer }) {
  const sendCommand = useTimerCommand(timer.id);
  const extendSec = useStoreSelector(selectExtendSec);
  const { isNarrow } = useLayoutClass();
  const fadeStyle = useStateChangeFade(timer);
  const controls = listCardControls(timer, extendSec);
  const primaryIndex = controls.findIndex(control => !control.disabled);

  return (
    <Animated.View
      style={[sharedStyles.wrappingRow, styles.controls, fadeStyle]}
    >
      {/* Index keys keep the screen reader's focus when Pause becomes Resume. */}
      {controls.map(({ command, ...control }, index) => (
        <Button
          key={index}
          {...control}
          subject={timer.name}
          variant={index === primaryIndex ? 'primary' : 'plain'}
          isCompact={isNarrow}
          style={[
            styles.button,
            index === 0 && timer.state !== 'idle' && styles.mainButton,
          ]}
          onPress={() => sendCommand(command)}
        />
      ))}
    </Animated.View>
  );
}
