import { useId } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStoreDispatch } from '../../hooks/useStore';
import { detectDoubleTap, playTapHaptic } from '../../redux/thunks';
import { styles } from './Button.styles';

export interface TouchableProps extends PressableProps {
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

let lastPressedControlKey: string | null = null;

/**
 * The base of every control: minimum size, pressed state and haptic tap. It
 * ignores the second half of a double tap that began on a different control,
 * such as one that the first tap replaced, or one on a layer that it closed.
 */
export function Touchable({
  onPress,
  onLongPress,
  style,
  ...props
}: TouchableProps) {
  const dispatch = useStoreDispatch();
  const controlKey = `${useId()} ${props['aria-label']}`;

  function activateControl(handler: () => void) {
    lastPressedControlKey = controlKey;
    dispatch(playTapHaptic());
    handler();
  }

  function handlePress(event: GestureResponderEvent) {
    const isDoubleTap = dispatch(detectDoubleTap(event));
    if (!isDoubleTap || controlKey === lastPressedControlKey) {
      activateControl(onPress);
    }
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onLongPress={onLongPress && (() => activateControl(onLongPress))}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
