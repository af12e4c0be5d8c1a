import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import {
  type InputName,
  type TimerDraft,
  createDraft,
  parseDraft,
  replaceLineBreaks,
} from '../../domain/editing/timerDraft';
import {
  type TimerFields,
  VALIDATED_FIELDS,
  type ValidatedField,
  findInvalidField,
  getChangedFields,
} from '../../domain/editing/timerFields';
import type { FieldScroll } from './useFieldScroll';

const FIELD_BY_INPUT = {
  name: 'name',
  note: 'note',
  hours: 'durationSec',
  minutes: 'durationSec',
  seconds: 'durationSec',
  startHour: 'autoStartTime',
  startMinute: 'autoStartTime',
} as const satisfies Record<InputName, ValidatedField>;

/** Holds the draft. `initialFields` is read once, when the editor opens. */
export function useTimerForm(initialFields: TimerFields, scroll: FieldScroll) {
  const [originalFields] = useState(initialFields);
  const [originalDraft] = useState(() => createDraft(initialFields));
  const [draft, setDraft] = useState(originalDraft);
  const [reportedFields, setReportedFields] = useState<ValidatedField[]>([]);
  const changedInputs = useRef(new Set<InputName>());
  const inputs = useRef<Partial<Record<InputName, TextInput | null>>>({});
  const { fields, errors, errorInputs, suggestedDurationSec } =
    parseDraft(draft);

  function updateDraft(changes: Partial<TimerDraft>) {
    setDraft(current => ({ ...current, ...changes }));
  }

  // A corrected field reports its next error only on blur or on Save.
  const hasError = (field: ValidatedField) => errors[field] !== null;
  if (!reportedFields.every(hasError)) {
    setReportedFields(reportedFields.filter(hasError));
  }

  function getInputProps(inputName: InputName) {
    const field = FIELD_BY_INPUT[inputName];
    return {
      value: draft[inputName],
      isInvalid:
        reportedFields.includes(field) && errorInputs[field] === inputName,
      ref(input: TextInput | null) {
        inputs.current[inputName] = input;
      },
      onChangeText(text: string) {
        changedInputs.current.add(inputName);
        updateDraft({
          [inputName]: inputName === 'note' ? text : replaceLineBreaks(text),
        });
      },
      onFocus: () => scroll.setFocusedField(field),
      onBlur() {
        scroll.setFocusedField(null);
        if (changedInputs.current.has(inputName)) {
          setReportedFields(current => [...new Set([...current, field])]);
        }
      },
    };
  }

  /** Shows every error and focuses the first. Returns true if there is none. */
  function validateForm(): boolean {
    const invalidField = findInvalidField(errors);
    if (invalidField !== null) {
      setReportedFields(VALIDATED_FIELDS.filter(hasError));
      inputs.current[errorInputs[invalidField]]?.focus();
      scroll.setFocusedField(invalidField);
    }
    return invalidField === null;
  }

  return {
    draft,
    fields,
    suggestedDurationSec,
    changedFields: getChangedFields(originalFields, fields),
    isDirty: draft !== originalDraft,
    getVisibleError: (field: ValidatedField) =>
      reportedFields.includes(field) ? errors[field] : null,
    getFieldViewProps: scroll.getFieldViewProps,
    getInputProps,
    updateDraft,
    validateForm,
  };
}

export type TimerForm = ReturnType<typeof useTimerForm>;
