import { SIMULATION_TIMEOUT_MS, runSimulations } from './runSimulations';
import { createShortTimerScenario } from './scenarios';

describe.each(['ios', 'android'])('short timers on %s', platform => {
  let report;

  beforeAll(async () => {
    report = await runSimulations({
      label: 'shortTimers',
      platform,
      seedCount: 10,
      createScenario: createShortTimerScenario,
    });
  }, SIMULATION_TIMEOUT_MS);

  test('alerts and cards equal those of the oracle', () => {
    expect(report.violations).toEqual([]);
  });

  test('the seeds exercise each path', () => {
    expect(
      report.listShortfalls({
        'end.notification': 200,
        'end.overlay': 200,
        'end.overlayOnReturn': 15,
        'overlaySound.forbidden': 200,
        'check.tone': 500,
        'notificationButton.current': 50,
        'notificationButton.stale': 10,
        'step.clearCompleted': 10,
        'step.deleteTimer': 10,
        'step.duplicateTimer': 3,
        'step.forceQuit': 100,
        'step.pressCardButton.complete': 20,
        'step.pressCardButton.extend': 20,
        'step.pressCardButton.pause': 5,
        'step.pressCardButton.reset': 20,
        'step.pressCardButton.stopAlert': 5,
        'step.pressNotification': 20,
        'step.pressNotificationButton.complete': 20,
        'step.pressNotificationButton.extend': 20,
        'step.pressNotificationButton.stopAlert': 20,
        'step.pressOverlayButton.complete': 10,
        'step.pressOverlayButton.extend': 10,
        'step.pressOverlayButton.stopAlert': 10,
        'step.pressStopAll': 3,
        'step.saveAndStart': 20,
        'step.sendToBackground': 100,
        'step.setPermission': 20,
        'step.updateSettings': 10,
        'step.updateTimer': 100,
        ...(platform === 'android' && { 'step.forceStop': 5 }),
      }),
    ).toEqual([]);
  });
});
