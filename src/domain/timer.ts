import { z } from 'zod/v3';
import { MAX_DURATION_SEC } from './limits';

const MAX_INSTANT = Date.UTC(9999, 0, 1);

const instant = z.number().min(0).max(MAX_INSTANT);
const seconds = z.number().int().min(0).max(MAX_DURATION_SEC);

/** The type of a timer, and the check of its stored record. */
export const timerSchema = z
  .object({
    version: z.literal(1),
    id: z.string().regex(/^[\w-]+$/),
    name: z.string().min(1),
    note: z.string(),
    durationSec: seconds.min(1),
    state: z.enum(['idle', 'running', 'paused', 'finished', 'completed']),
    endAt: instant.nullable(),
    remainingSec: seconds,
    /** While paused: the milliseconds added by rounding `remainingSec` up. */
    roundingMs: z.number().min(0).lt(1000),
    extraSec: seconds,
    /** While finished: the instant at which the run reached zero. */
    endedAt: instant.nullable(),
    /**
     * The end of the latest run, until the user acts on its alert. Unlike
     * `endedAt` it survives an auto-start, which must not cut an alert short.
     */
    openAlertAt: instant.nullable(),
    /** The sound of an open alert that the overlay has not shown yet. */
    unshownAlertSound: z.enum(['ringing', 'delegated']).nullable(),
    repeatDays: z.array(z.number().int().min(1).max(7)),
    autoStartTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
      .nullable(),
    lastAutoStartDate: z.string().date().nullable(),
    /** Only occurrences after this instant can start the timer. */
    scheduleHandledUntil: instant,
    skippedDate: z.string().date().nullable(),
    toneId: z.string(),
    notificationId: z.string().nullable(),
    sortIndex: z.number().int(),
    createdAt: instant,
    updatedAt: instant,
  })
  .refine(timer => (timer.state === 'running') === (timer.endAt !== null))
  .refine(timer => (timer.state === 'finished') === (timer.endedAt !== null));

export type Timer = z.infer<typeof timerSchema>;
export type TimerState = Timer['state'];
