import { padTwoDigits, splitDuration } from '../../utils/formatDuration';
import { MAX_DURATION_SEC } from '../limits';
import { parseInteger } from './parseInteger';
import {
  type FieldErrors,
  type TimerFields,
  type ValidatedField,
  removeInvisibleCharacters,
  validateFields,
} from './timerFields';

/** The editor's inputs, as typed. */
export interface TimerDraft {
  name: string;
  note: string;
  hours: string;
  minutes: string;
  seconds: string;
  repeatDays: number[];
  startHour: string;
  startMinute: string;
  toneId: string;
}

export type InputName = Exclude<keyof TimerDraft, 'repeatDays' | 'toneId'>;

export interface ParsedDraft {
  fields: TimerFields;
  errors: FieldErrors;
  /** For each field, the input in which to correct its error. */
  errorInputs: Record<ValidatedField, InputName>;
  /** The valid total of an out-of-range entry, such as 5400 for 90 minutes. */
  suggestedDurationSec: number | null;
}

export function replaceLineBreaks(text: string): string {
  return text.replace(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/g, ' ');
}

export function createDurationDraft(durationSec: number) {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return {
    hours: String(hours),
    minutes: padTwoDigits(minutes),
    seconds: padTwoDigits(seconds),
  };
}

export function createDraft(fields: TimerFields): TimerDraft {
  const [startHour = '', startMinute = ''] =
    fields.autoStartTime?.split(':') ?? [];
  return {
    name: fields.name,
    note: fields.note,
    ...createDurationDraft(fields.durationSec),
    repeatDays: fields.repeatDays,
    startHour,
    startMinute,
    toneId: fields.toneId,
  };
}

function validateRange(label: string, value: number, max: number) {
  return value > max ? `${label} must be from 0 to ${max}.` : null;
}

/** Returns the first entry of `messages` that is an error. */
function findInputError(messages: [InputName, string | null][]) {
  const [input, message] = messages.find(entry => entry[1] !== null) ?? [];
  return input && message ? { input, message } : null;
}

function parseDuration(draft: TimerDraft) {
  const hours = parseInteger(draft.hours, 'Hours');
  const minutes = parseInteger(draft.minutes, 'Minutes');
  const seconds = parseInteger(draft.seconds, 'Seconds');
  const value = hours.value * 3600 + minutes.value * 60 + seconds.value;
  const syntaxError = findInputError([
    ['hours', hours.error],
    ['minutes', minutes.error],
    ['seconds', seconds.error],
  ]);
  // `validateFields` reports a total above the maximum.
  if (syntaxError !== null || value > MAX_DURATION_SEC) {
    return { value, error: syntaxError, suggestion: null };
  }
  const error = findInputError([
    ['minutes', validateRange('Minutes', minutes.value, 59)],
    ['seconds', validateRange('Seconds', seconds.value, 59)],
  ]);
  return { value, error, suggestion: error === null ? null : value };
}

function parseAutoStartTime(draft: TimerDraft) {
  const isHourEmpty = removeInvisibleCharacters(draft.startHour) === '';
  if (draft.repeatDays.length === 0 || isHourEmpty) {
    return { value: null, error: null };
  }
  const hour = parseInteger(draft.startHour, 'The hour');
  const minute = parseInteger(draft.startMinute, 'The minute');
  const error = findInputError([
    ['startHour', hour.error ?? validateRange('The hour', hour.value, 23)],
    [
      'startMinute',
      minute.error ?? validateRange('The minute', minute.value, 59),
    ],
  ]);
  const time = `${padTwoDigits(hour.value)}:${padTwoDigits(minute.value)}`;
  return { value: error === null ? time : null, error };
}

/** Returns the input to correct when the total duration is out of range. */
function getTotalErrorInput(draft: TimerDraft): InputName {
  return parseInteger(draft.hours, 'Hours').value > 0 ? 'hours' : 'minutes';
}

export function parseDraft(draft: TimerDraft): ParsedDraft {
  const duration = parseDuration(draft);
  const autoStartTime = parseAutoStartTime(draft);
  const fields = {
    name: replaceLineBreaks(draft.name).trim(),
    note: draft.note.trim(),
    durationSec: duration.value,
    repeatDays: [...draft.repeatDays].sort((a, b) => a - b),
    autoStartTime: autoStartTime.value,
    toneId: draft.toneId,
  };
  const errors = validateFields(fields);
  return {
    fields,
    errors: {
      ...errors,
      durationSec: duration.error?.message ?? errors.durationSec,
      autoStartTime: autoStartTime.error?.message ?? errors.autoStartTime,
    },
    errorInputs: {
      name: 'name',
      note: 'note',
      durationSec: duration.error?.input ?? getTotalErrorInput(draft),
      autoStartTime: autoStartTime.error?.input ?? 'startHour',
    },
    suggestedDurationSec: duration.suggestion,
  };
}
