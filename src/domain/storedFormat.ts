import type { ZodType } from 'zod/v3';
import { type AutoStartNotice, noticeSchema } from './notifications/record';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settings';
import { type Timer, timerSchema } from './timer';

export interface ParseResult<Value> {
  value: Value;
  /** True if the stored text holds user data that `value` lacks. */
  isDamaged: boolean;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseRecords<Item>(
  text: string | null,
  schema: ZodType<Item>,
): ParseResult<Item[]> {
  const records = parseJson(text ?? '[]');
  if (!Array.isArray(records)) {
    return { value: [], isDamaged: true };
  }
  const value = records.flatMap(record => schema.safeParse(record).data ?? []);
  return { value, isDamaged: value.length < records.length };
}

export function parseTimers(text: string | null): ParseResult<Timer[]> {
  const { value: timers, isDamaged } = parseRecords(text, timerSchema);
  const uniqueTimers = timers.filter(
    (timer, index) => timers.findIndex(({ id }) => id === timer.id) === index,
  );
  return {
    value: uniqueTimers.sort((a, b) => a.sortIndex - b.sortIndex),
    isDamaged: isDamaged || uniqueTimers.length < timers.length,
  };
}

export function parseSettings(text: string | null): ParseResult<Settings> {
  if (text === null) {
    return { value: DEFAULT_SETTINGS, isDamaged: false };
  }
  const { data, success } = settingsSchema.safeParse(parseJson(text));
  return { value: data ?? DEFAULT_SETTINGS, isDamaged: !success };
}

/** Unreadable notices are no loss: the next synchronization rebuilds them. */
export function parseNotices(
  text: string | null,
): ParseResult<AutoStartNotice[]> {
  return { ...parseRecords(text, noticeSchema), isDamaged: false };
}
