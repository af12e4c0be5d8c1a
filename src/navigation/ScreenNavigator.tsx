import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import {
  type NativeStackNavigationOptions,
  createNativeStackNavigator,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../constants/colors';
import { Settings } from '../screens/Settings/Settings';
import { TimerEditor } from '../screens/TimerEditor/TimerEditor';
import { TimerList } from '../screens/TimerList/TimerList';
import type { RouteParams } from './routes';

export interface StackOverrides {
  screenOptions?: NativeStackNavigationOptions;
  screenLayout?: (props: { children: ReactElement }) => ReactElement;
}

const Stack = createNativeStackNavigator<RouteParams>();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function ScreenNavigator({
  screenOptions,
  screenLayout,
}: StackOverrides) {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, ...screenOptions }}
        screenLayout={screenLayout}
      >
        <Stack.Screen name="TimerList" component={TimerList} />
        <Stack.Screen
          name="TimerEditor"
          component={TimerEditor}
          // Going back discards the draft, so only an edge swipe does it.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={Settings} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
