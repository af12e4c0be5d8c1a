// version1.json is frozen. A new format gets its own sample and a migration.
import { getNextStart } from '../../src/domain/schedule';
import { parseNotices } from '../../src/domain/storedFormat';
import { getTone } from '../../src/domain/tones';
import { AppDriver } from '../support/AppDriver';
import { NOW, START, parseTime } from '../support/fixtures';
import sample from './version1.json';

async function openSample() {
  const app = new AppDriver();
  for (const [key, value] of Object.entries(sample)) {
    app.storage.entries.set(key, JSON.stringify(value));
  }
  await app.openApp();
  return app;
}

test.each(sample.timers)(
  'every value of the $state timer opens',
  async record => {
    expect((await openSample()).getTimer(record.name)).toEqual(record);
  },
);

test('every setting opens', async () => {
  expect((await openSample()).getState().settings).toEqual(sample.settings);
});

test('every notice opens', () => {
  expect(parseNotices(JSON.stringify(sample.notices)).value).toEqual(
    sample.notices,
  );
});

test.each(sample.timers)('tone $toneId still exists', ({ toneId }) => {
  expect(getTone(toneId).id).toBe(toneId);
});

test('the running timer has its remaining time', async () => {
  expect((await openSample()).getRemainingSec('Pasta 🍝')).toBe(303);
});

test('the paused timer resumes with its fraction of a second', async () => {
  const app = await openSample();
  await app.runCommand('شاي', START);
  expect(app.getTimer('شاي').endAt).toBe(NOW + 724_600);
});

test('the routine keeps its skipped start', async () => {
  const routine = (await openSample()).getTimer('Study block');
  expect(getNextStart(routine).startAt).toBe(parseTime('2027-01-11 16:00'));
});

test('the finished timer keeps its open alert', async () => {
  expect((await openSample()).listAlertNames()).toEqual(['Eggs']);
});
