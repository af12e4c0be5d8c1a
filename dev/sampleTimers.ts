import { applyCommand } from '../src/domain/commands';
import { createTimer } from '../src/domain/editing/editTimer';
import type { TimerFields } from '../src/domain/editing/timerFields';
import type { Timer } from '../src/domain/timer';

function listSampleTimers(now: number): Timer[] {
  const createSample = (
    name: string,
    minutes: number,
    fields: Partial<TimerFields>,
  ) =>
    createTimer(
      crypto.randomUUID(),
      {
        name,
        note: '',
        durationSec: minutes * 60,
        repeatDays: [],
        autoStartTime: null,
        toneId: 'chime',
        ...fields,
      },
      now,
    );
  const startSample = (timer: Timer, elapsedSec: number) =>
    applyCommand(timer, { type: 'start' }, now - elapsedSec * 1000);

  const sauce = createSample('Sauce', 30, { note: 'Stir now and then' });
  return [
    startSample(
      createSample('Pasta', 10, { note: 'Salt the water first' }),
      198,
    ),
    applyCommand(startSample(sauce, 1075), { type: 'pause' }, now),
    createSample('Study block', 50, {
      note: 'Chemistry, chapter 4',
      repeatDays: [1, 3, 5],
      autoStartTime: '16:00',
      toneId: 'marimba',
    }),
    startSample(
      createSample('Garlic bread', 8, { note: 'Top shelf', toneId: 'bell' }),
      70,
    ),
    startSample(createSample('Eggs', 7, {}), 600),
  ];
}

/** Stores sample timers, unless this browser already has timers. */
export function storeSampleTimers(): void {
  if ((localStorage.getItem('timers') ?? '[]') === '[]') {
    localStorage.setItem(
      'timers',
      JSON.stringify(listSampleTimers(Date.now())),
    );
  }
}
