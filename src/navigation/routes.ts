import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  TimerList: undefined;
  /** A null `timerId` creates a timer. */
  TimerEditor: { timerId: string | null };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;
