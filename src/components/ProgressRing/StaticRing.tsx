import { useSharedValue } from 'react-native-reanimated';
import { ProgressRing, type RingProps } from './ProgressRing';

interface StaticRingProps extends RingProps {
  fraction: number;
}

export function StaticRing({ fraction, ...props }: StaticRingProps) {
  return <ProgressRing {...props} progress={useSharedValue(fraction)} />;
}
