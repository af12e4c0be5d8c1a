import { advanceTimer } from '../../src/domain/advance';
import { applyCommand } from '../../src/domain/commands';
import {
  canExtend,
  getProgress,
  getRemainingSec,
} from '../../src/domain/countdown';
import { editTimer } from '../../src/domain/editing/editTimer';
import {
  COMPLETE,
  EXTEND_1_MIN,
  HOUR,
  MINUTE,
  NOW,
  PAUSE,
  RESET,
  SECOND,
  START,
  STOP_ALERT,
  buildRunningTimer,
  buildTimer,
} from '../support/fixtures';

const running = buildRunningTimer();
const timersByState = {
  idle: buildTimer(),
  running,
  paused: applyCommand(running, PAUSE, NOW),
  finished: advanceTimer(buildRunningTimer({}, NOW - HOUR), NOW),
  completed: applyCommand(running, COMPLETE, NOW),
};
const STATES = Object.keys(timersByState);

describe('remaining time', () => {
  test.each([
    [0, 600],
    [999, 600],
    [1000, 599],
    [599_999, 1],
    [600_000, 0],
    [HOUR, 0],
    [-HOUR, 600],
  ])('%i ms into a 600 s run is %i s', (elapsedMs, expectedSec) => {
    expect(getRemainingSec(running, NOW + elapsedMs)).toBe(expectedSec);
  });

  test('a run continues from its total after the clock jumps back', () => {
    const jumpedTo = NOW - HOUR;
    const timer = advanceTimer(running, jumpedTo);
    expect(getRemainingSec(timer, jumpedTo + 5 * SECOND)).toBe(595);
  });
});

describe('finishing', () => {
  test('a timer is unchanged until its deadline', () => {
    expect(advanceTimer(running, running.endAt - 1)).toBe(running);
  });

  test.each([0, HOUR])(
    'noticed %i ms late, it records the true end',
    lateMs => {
      expect(advanceTimer(running, running.endAt + lateMs)).toMatchObject({
        state: 'finished',
        remainingSec: 0,
        endAt: null,
        endedAt: NOW + 10 * MINUTE,
      });
    },
  );

  test('stopping the alert leaves the timer finished', () => {
    expect(applyCommand(timersByState.finished, STOP_ALERT, NOW)).toMatchObject(
      {
        state: 'finished',
        openAlertAt: null,
      },
    );
  });
});

describe('start and pause', () => {
  test.each(['idle', 'finished', 'completed'])(
    'starting when %s runs the full duration',
    state => {
      expect(applyCommand(timersByState[state], START, NOW)).toMatchObject({
        state: 'running',
        endAt: NOW + 10 * MINUTE,
      });
    },
  );

  test('starting a running timer changes nothing', () => {
    expect(applyCommand(running, START, NOW + MINUTE)).toBe(running);
  });

  test('pausing stores whole seconds', () => {
    expect(applyCommand(running, PAUSE, NOW + 15_400)).toMatchObject({
      state: 'paused',
      remainingSec: 585,
      endAt: null,
    });
  });

  test('a 30 s timer paused ten times runs for 30 s in total', () => {
    let timer = buildRunningTimer({ durationSec: 30 });
    let now = NOW;
    for (let pauseCount = 0; pauseCount < 10; pauseCount += 1) {
      timer = applyCommand(timer, PAUSE, now + 1500);
      now += 1500 + MINUTE;
      timer = applyCommand(timer, START, now);
    }
    expect(timer.endAt).toBe(NOW + 30 * SECOND + 10 * MINUTE);
  });

  test('a pause just after the deadline leaves the alert open', () => {
    expect(applyCommand(running, PAUSE, running.endAt + 3)).toMatchObject({
      state: 'finished',
      openAlertAt: running.endAt,
    });
  });
});

describe('extend', () => {
  const extendedAt = NOW + 5 * SECOND;
  const extended = applyCommand(
    buildRunningTimer({ durationSec: 10 }),
    EXTEND_1_MIN,
    extendedAt,
  );

  test('a running timer gains the amount', () => {
    expect(getRemainingSec(extended, extendedAt)).toBe(65);
  });

  test('progress is measured against the extended total', () => {
    expect(getProgress(extended, extendedAt)).toBe(5 / 70);
  });

  test('a paused timer gains the amount and stays paused', () => {
    expect(applyCommand(timersByState.paused, EXTEND_1_MIN, NOW)).toMatchObject(
      {
        state: 'paused',
        remainingSec: 660,
        extraSec: 60,
      },
    );
  });

  test('a finished timer runs for the amount alone', () => {
    expect(
      applyCommand(timersByState.finished, EXTEND_1_MIN, NOW),
    ).toMatchObject({
      state: 'running',
      endAt: NOW + MINUTE,
    });
  });

  test.each(['idle', 'completed'])('it does not apply when %s', state => {
    const timer = timersByState[state];
    expect(applyCommand(timer, EXTEND_1_MIN, NOW)).toBe(timer);
  });

  test.each([
    [86_339, true],
    [86_340, false],
  ])(
    '60 s fits under the cap with durationSec %i: %s',
    (durationSec, expected) => {
      expect(canExtend(buildRunningTimer({ durationSec }), 60)).toBe(expected);
    },
  );
});

describe.each(STATES)('when %s', state => {
  const timer = timersByState[state];

  test('reset restores the original duration', () => {
    const extended = applyCommand(
      timer,
      { type: 'extend', extendSec: 20 },
      NOW,
    );
    expect(applyCommand(extended, RESET, NOW)).toMatchObject({
      state: 'idle',
      remainingSec: 600,
      extraSec: 0,
      endAt: null,
      openAlertAt: null,
    });
  });

  test('complete ends the run and its alert', () => {
    expect(applyCommand(timer, COMPLETE, NOW)).toMatchObject({
      state: 'completed',
      endAt: null,
      openAlertAt: null,
    });
  });

  test('a new duration resets the timer', () => {
    expect(editTimer(timer, { durationSec: 300 }, NOW)).toMatchObject({
      state: 'idle',
      remainingSec: 300,
    });
  });

  test('other edits leave the run alone', () => {
    const changes = { name: 'Rice', note: 'Rinse', toneId: 'bell' };
    expect(editTimer(timer, changes, NOW)).toMatchObject({
      ...changes,
      state,
      endAt: timer.endAt,
      remainingSec: timer.remainingSec,
      openAlertAt: timer.openAlertAt,
    });
  });
});
