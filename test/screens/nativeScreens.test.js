import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Modal } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { updateSettings } from '../../src/redux/slices/settingsSlice';
import { MINUTE, buildRunningTimer, buildTimer } from '../support/fixtures';
import { getButton, pressButton, pressElement, renderApp } from './renderApp';

test.each([
  [true, 1],
  [false, 0],
])(
  'with vibration %s, a button gives %i haptic taps',
  async (vibrate, expectedCount) => {
    const app = await renderApp({ timers: [buildTimer()] });
    await act(() => app.dispatch(updateSettings({ vibrate })));
    await pressButton('Start Pasta');
    expect(app.haptics.tapCount).toBe(expectedCount);
  },
);

test('the delete dialog reuses the modal of the menu', async () => {
  await renderApp({ timers: [buildTimer()] });
  await pressButton('More Pasta');
  const expectedModal = screen.UNSAFE_getByType(Modal).instance;
  await pressButton('Delete');
  expect(screen.getByText('Delete Pasta?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(expectedModal);
});

// Unlike CSS, Yoga stretches a growing child of a column to the screen's height.
test('the Create button grows only horizontally', async () => {
  await renderApp();
  let container = getButton('Create').parent;
  while (typeof container.type !== 'string') {
    container = container.parent;
  }
  expect(container).toHaveStyle({ flexDirection: 'row' });
});

describe('the permission banner', () => {
  test.each([
    ['denied', /Background alerts are off/],
    ['inexact', /Exact alarms are off/],
    ['channelBlocked', /Some background alerts are off/],
  ])(
    'names the cause when %s and opens the settings',
    async (permission, name) => {
      const app = await renderApp({ permission });
      await pressButton(name);
      expect(app.scheduler.openSettingsCount).toBe(1);
    },
  );

  test('is absent before the user has been asked', async () => {
    await renderApp({ permission: 'undetermined' });
    expect(screen.queryByText(/are off/)).toBeNull();
  });

  test('disappears on return once permission is granted', async () => {
    const app = await renderApp({ permission: 'denied' });
    await act(() => app.sendToBackground());
    app.scheduler.permission = 'granted';
    await act(() => app.openApp());
    expect(screen.queryByText(/are off/)).toBeNull();
  });
});

describe('the editor', () => {
  test('system back discards the draft', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderApp({ timers: [buildTimer()] });
    const [, handleBack] = addListener.mock.lastCall;
    pressElement(screen.getByText('Pasta'));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Rice');
    await act(async () => handleBack());
    expect(screen.queryByText('Edit timer')).toBeNull();
    expect(app.getState().timers).toMatchObject([{ name: 'Pasta' }]);
  });

  test('two taps on Save before the screen closes save once', async () => {
    const app = await renderApp();
    await pressButton('New timer');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Rice');
    await pressButton('10 min');
    await act(async () => {
      pressElement(getButton('Save'));
      pressElement(getButton('Save'));
    });
    expect(app.getState().timers).toHaveLength(1);
  });
});

describe('a tapped notification', () => {
  async function tapEndNotification(app) {
    await act(async () => {
      await app.sendToBackground();
      await app.advanceBy(20 * MINUTE);
      await app.pressNotification(app.deliveries[0].id);
    });
  }

  test('returns from Settings to the list', async () => {
    const app = await renderApp({ timers: [buildRunningTimer()] });
    await pressButton('Settings');
    await tapEndNotification(app);
    expect(getButton('Stop alert Pasta')).toBeOnTheScreen();
  });

  test('does not discard a draft', async () => {
    const app = await renderApp({ timers: [buildRunningTimer()] });
    await pressButton('New timer');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Rice');
    await tapEndNotification(app);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rice');
  });
});

describe('the alert overlay', () => {
  async function renderAlert() {
    const app = await renderApp({
      timers: [buildRunningTimer({ durationSec: 1 })],
    });
    await act(() => app.advanceBy(1000));
  }

  test('uses a window above any iOS modal', async () => {
    await renderAlert();
    const overlay = within(screen.UNSAFE_getByType(FullWindowOverlay));
    expect(overlay.getByTestId('alert-card')).toBeOnTheScreen();
  });

  test('is announced by the screen reader', async () => {
    await renderAlert();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Time is up: Pasta',
    );
  });

  test('closes the keyboard', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await renderAlert();
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});
