import { launchApp } from '../support/AppDriver';
import { ROUTINE_FIELDS, buildRunningTimer } from '../support/fixtures';

const launchBeforePrompt = () => launchApp({ permission: 'undetermined' });

test('saving an idle timer does not prompt', async () => {
  const app = await launchBeforePrompt();
  await app.addTimer();
  expect(app.scheduler.permissionRequestCount).toBe(0);
});

test('only the first start prompts', async () => {
  const app = await launchBeforePrompt();
  app.scheduler.permissionAnswer = 'denied';
  await app.addRunningTimer();
  await app.addRunningTimer({ name: 'Rice' });
  await app.relaunchApp();
  expect(app.scheduler.permissionRequestCount).toBe(1);
});

test('the first saved schedule prompts', async () => {
  const app = await launchBeforePrompt();
  await app.addTimer(ROUTINE_FIELDS);
  expect(app.scheduler.permissionRequestCount).toBe(1);
});

test('the timer starts without waiting for the answer', async () => {
  const app = await launchBeforePrompt();
  app.scheduler.permissionAnswer = new Promise(() => {});
  await app.addRunningTimer();
  expect(app.storage.readJson('timers')).toMatchObject([{ state: 'running' }]);
});

test('granting at the prompt schedules the alert', async () => {
  const app = await launchBeforePrompt();
  await app.addRunningTimer();
  expect(app.scheduler.listArmed()).toMatchObject([{ title: 'Pasta' }]);
});

test('granting in the system settings schedules the alert on return', async () => {
  const app = await launchApp({
    permission: 'denied',
    timers: [buildRunningTimer()],
  });
  await app.sendToBackground();
  app.scheduler.permission = 'granted';
  await app.openApp();
  expect(app.scheduler.listArmed()).toMatchObject([{ title: 'Pasta' }]);
});

test('allowing exact alarms sets the pending alert again', async () => {
  const app = await launchApp({
    platform: 'android',
    permission: 'inexact',
    timers: [buildRunningTimer()],
  });
  await app.sendToBackground();
  Object.assign(app.scheduler, { permission: 'granted', calls: [] });
  await app.openApp();
  expect(app.scheduler.calls).toMatchObject([{ method: 'schedule' }]);
});
