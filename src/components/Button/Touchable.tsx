import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStoreDispatch } from '../../hooks/useStore';
import { playTapHaptic } from '../../redux/thunks';
import { styles } from './Button.styles';

export interface TouchableProps extends PressableProps {
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: minimum size, pressed state and haptic tap. */
export function Touchable({
  onPress,
  onLongPress,
  style,
  ...props
}: TouchableProps) {
  const dispatch = useStoreDispatch();
  const addHaptic = (handler: () => void) => () => {
    dispatch(playTapHaptic());
    handler();
  };

  return (
    <Pressable
      role="button"
      onPress={addHaptic(onPress)}
      onLongPress={onLongPress && addHaptic(onLongPress)}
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
