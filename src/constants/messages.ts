/** Text that more than one component shows. */
import { MAX_TIMER_COUNT } from '../domain/limits';

export const TIMER_LIMIT_HINT = `Limit of ${MAX_TIMER_COUNT} timers reached. Delete one to add another.`;
export const PAUSED_ROUTINE_HINT = "Won't start while paused";
