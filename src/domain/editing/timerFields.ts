import { countGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_DURATION_SEC, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import type { Timer } from '../timer';

/** The part of a timer that the user edits. */
export type TimerFields = Pick<
  Timer,
  'name' | 'note' | 'durationSec' | 'repeatDays' | 'autoStartTime' | 'toneId'
>;

/** The fields that can be invalid, in the editor's top-to-bottom order. */
export const VALIDATED_FIELDS = [
  'name',
  'durationSec',
  'note',
  'autoStartTime',
] as const;

export type ValidatedField = (typeof VALIDATED_FIELDS)[number];
export type FieldErrors = Record<ValidatedField, string | null>;

/** Whitespace, zero-width characters and bidirectional formatting marks. */
const INVISIBLE_CHARACTERS =
  /[\s\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Counts the grapheme clusters of `text` after trimming. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

function validateLength(subject: string, text: string, maxLength: number) {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0
    ? `${subject} can have up to ${maxLength} characters. Remove ${excessCount}.`
    : null;
}

function validateName(name: string): string | null {
  return removeInvisibleCharacters(name) === ''
    ? 'Enter a name.'
    : validateLength('A name', name, MAX_NAME_LENGTH);
}

function validateDuration(durationSec: number): string | null {
  if (durationSec < 1) {
    return 'Set a duration of at least 1 second.';
  }
  return durationSec > MAX_DURATION_SEC
    ? 'That is 24 hours or more. The longest duration is 23:59:59.'
    : null;
}

export function validateFields(fields: TimerFields): FieldErrors {
  const isTimeMissing =
    fields.repeatDays.length > 0 && fields.autoStartTime === null;
  return {
    name: validateName(fields.name),
    durationSec: validateDuration(fields.durationSec),
    note: validateLength('A note', fields.note, MAX_NOTE_LENGTH),
    autoStartTime: isTimeMissing ? 'Enter a start time, such as 07:30.' : null,
  };
}

export function findInvalidField(errors: FieldErrors): ValidatedField | null {
  return VALIDATED_FIELDS.find(field => errors[field] !== null) ?? null;
}

export function areFieldsValid(fields: TimerFields): boolean {
  return findInvalidField(validateFields(fields)) === null;
}

/** Returns the entries of `fields` that differ from `original`. */
export function getChangedFields(
  original: TimerFields,
  fields: Partial<TimerFields>,
): Partial<TimerFields> {
  const keys = Object.keys(fields) as (keyof TimerFields)[];
  const changedKeys = keys.filter(
    key => JSON.stringify(fields[key]) !== JSON.stringify(original[key]),
  );
  return Object.fromEntries(changedKeys.map(key => [key, fields[key]]));
}
