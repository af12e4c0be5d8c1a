import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AlertOverlay } from './src/components/AlertOverlay/AlertOverlay';
import { SaveFailureToast } from './src/components/Toast/SaveFailureToast';
import {
  ScreenNavigator,
  type StackOverrides,
} from './src/navigation/ScreenNavigator';
import type { Store } from './src/redux/store';

interface AppProps {
  store: Store;
  stackOverrides?: StackOverrides;
}

export function App({ store, stackOverrides }: AppProps) {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ScreenNavigator {...stackOverrides} />
        <SaveFailureToast />
        <AlertOverlay />
      </SafeAreaProvider>
    </Provider>
  );
}
