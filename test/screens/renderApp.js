import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { launchApp } from '../support/AppDriver';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** Renders the native component tree, as on iOS, over a fake device. */
export async function renderApp(options) {
  const app = await launchApp(options);
  render(<App store={app.store} />);
  await act(() => app.advanceBy(100));
  return app;
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressElement(element, nativeEvent = {}) {
  fireEvent.press(element, { nativeEvent });
}

export function pressButton(name, nativeEvent) {
  return act(async () => pressElement(getButton(name), nativeEvent));
}
