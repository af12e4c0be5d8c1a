import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../constants/colors';
import { styles } from './ProgressRing.styles';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_RATIO = 0.09;
const ICON_RATIO = 0.34;

export interface RingProps {
  size: number;
  color: string;
  icon: LucideIcon;
}

interface ProgressRingProps extends RingProps {
  /** From 0 to 1. Changing it redraws the arc without a React render. */
  progress: SharedValue<number>;
}

export function ProgressRing({
  size,
  color,
  icon: Icon,
  progress,
}: ProgressRingProps) {
  const strokeWidth = size * STROKE_RATIO;
  const radius = (size - strokeWidth) / 2;
  const arcLength = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth };
  const arcProps = useAnimatedProps(() => ({
    // An empty arc moves off the path, or its round cap would draw a dot.
    strokeDashoffset:
      progress.get() > 0 ? arcLength * (1 - progress.get()) : arcLength + 1,
  }));

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill="none" stroke={colors.control} />
          <AnimatedCircle
            {...circle}
            fill="none"
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[arcLength, 2 * arcLength]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Icon size={size * ICON_RATIO} color={color} />
    </View>
  );
}
