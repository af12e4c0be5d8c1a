import { applyCommand } from '../../src/domain/commands';
import {
  appendTimer,
  insertDuplicate,
  removeCompletedTimers,
  updateTimerFields,
} from '../../src/domain/timerList';
import {
  COMPLETE,
  NOW,
  ROUTINE_FIELDS,
  buildFields,
  buildRunningTimer,
  buildTimer,
} from '../support/fixtures';

const fullList = Array.from({ length: 50 }, (_, index) =>
  buildTimer({ name: `Timer ${index}` }),
);

test('a duplicate is an idle copy just below the original', () => {
  const timers = [buildRunningTimer(), buildTimer({ name: 'Rice' })];
  expect(insertDuplicate(timers, 'Pasta', 'copy', NOW)).toMatchObject([
    { id: 'Pasta', state: 'running', sortIndex: 0 },
    { id: 'copy', name: 'Pasta', state: 'idle', endAt: null, sortIndex: 1 },
    { id: 'Rice', sortIndex: 2 },
  ]);
});

test('the 50th timer is added', () => {
  expect(
    appendTimer(fullList.slice(1), 'new', buildFields(), NOW),
  ).toHaveLength(50);
});

test('the limit of 50 stops a new timer', () => {
  expect(appendTimer(fullList, 'new', buildFields(), NOW)).toBe(fullList);
});

test('the limit of 50 stops a duplicate', () => {
  expect(insertDuplicate(fullList, fullList[0].id, 'copy', NOW)).toBe(fullList);
});

describe.each([
  { name: ' ' },
  { durationSec: 0 },
  { durationSec: 86_400 },
  { repeatDays: [1] },
])('invalid fields %j', changes => {
  test('are not added', () => {
    expect(appendTimer([], 'new', buildFields(changes), NOW)).toEqual([]);
  });

  test('are not applied to a timer', () => {
    const timers = [buildTimer()];
    expect(updateTimerFields(timers, 'Pasta', changes, NOW)).toBe(timers);
  });
});

describe('removing completed timers', () => {
  const timers = [
    applyCommand(buildTimer(), COMPLETE, NOW),
    applyCommand(buildTimer(ROUTINE_FIELDS), COMPLETE, NOW),
    buildRunningTimer({ name: 'Rice' }),
  ];

  test('with keepRoutines, completed routines become idle', () => {
    expect(removeCompletedTimers(timers, true, NOW)).toMatchObject([
      { name: 'Routine', state: 'idle' },
      { name: 'Rice', state: 'running' },
    ]);
  });

  test('without keepRoutines, completed routines are removed too', () => {
    expect(removeCompletedTimers(timers, false, NOW)).toMatchObject([
      { name: 'Rice' },
    ]);
  });
});
