import { createDraft, parseDraft } from '../../src/domain/editing/timerDraft';
import { ROUTINE_FIELDS, buildFields } from '../support/fixtures';

function parseInputs(inputs) {
  return parseDraft({
    ...createDraft(buildFields({ durationSec: 0 })),
    ...inputs,
  });
}

test('an unchanged draft parses to the fields it was created from', () => {
  const fields = buildFields({ ...ROUTINE_FIELDS, durationSec: 86_399 });
  expect(parseDraft(createDraft(fields)).fields).toEqual(fields);
});

describe('name and note', () => {
  test.each([
    '👩‍👩‍👧‍👦'.repeat(40),
    'e\u0301'.repeat(40),
    'شاي بالنعناع',
    '<b>Tea</b> &amp; "cake"',
  ])('valid name %# is kept as typed', name => {
    expect(parseInputs({ name })).toMatchObject({
      fields: { name },
      errors: { name: null },
    });
  });

  test.each(['', '   ', '\u200B\u200F'])('blank name %j is an error', name => {
    expect(parseInputs({ name }).errors.name).toBe('Enter a name.');
  });

  test('surrounding spaces do not count toward the length', () => {
    expect(parseInputs({ name: ` ${'a'.repeat(40)} ` }).errors.name).toBeNull();
  });

  test.each(['\n', '\r\n', '\u2028'])(
    'line break %j in a name becomes a space',
    lineBreak => {
      expect(parseInputs({ name: `Green${lineBreak}tea` }).fields.name).toBe(
        'Green tea',
      );
    },
  );

  test.each([
    ['name', 43, 'A name can have up to 40 characters. Remove 3.'],
    ['note', 301, 'A note can have up to 300 characters. Remove 1.'],
  ])(
    'a %s of %i characters is reported, not cut',
    (field, length, expectedError) => {
      const text = 'a'.repeat(length);
      expect(parseInputs({ [field]: text })).toMatchObject({
        fields: { [field]: text },
        errors: { [field]: expectedError },
      });
    },
  );
});

describe('duration', () => {
  test.each([
    '15',
    ' 15 ',
    '015',
    '\u00A015',
    '١٥',
    '۱۵',
    '１５',
    '१५',
    '\u200F١٥',
  ])('%j minutes is 900 s', minutes => {
    expect(parseInputs({ minutes })).toMatchObject({
      fields: { durationSec: 900 },
      errors: { durationSec: null },
    });
  });

  test('an empty input is 0', () => {
    expect(
      parseInputs({ hours: '', minutes: '', seconds: '5' }).fields.durationSec,
    ).toBe(5);
  });

  test.each([
    [{ minutes: '90' }, 'Minutes must be from 0 to 59.', 5400],
    [{ minutes: '562' }, 'Minutes must be from 0 to 59.', 33_720],
    [{ hours: '1', seconds: '75' }, 'Seconds must be from 0 to 59.', 3675],
  ])('%j is a range error with a suggestion', (inputs, error, expectedSec) => {
    expect(parseInputs(inputs)).toMatchObject({
      errors: { durationSec: error },
      suggestedDurationSec: expectedSec,
    });
  });

  test.each([
    ['minutes', '0', /at least 1 second/],
    ['minutes', '1440', /24 hours or more/],
    ['hours', '24', /24 hours or more/],
    ['minutes', '9'.repeat(400), /24 hours or more/],
    ['minutes', '1.5', /Minutes must be a whole number/],
    ['hours', '1,5', /Hours must be a whole number/],
    ['minutes', '١٫٥', /whole number/],
    ['minutes', '-5', /Minutes can't be negative/],
    ['seconds', '1e3', /Seconds can only contain digits/],
    ['minutes', '1:30', /only contain digits/],
  ])('invalid %s input %# names its cause', (input, text, expectedError) => {
    expect(parseInputs({ [input]: text })).toMatchObject({
      errors: { durationSec: expect.stringMatching(expectedError) },
      errorInputs: { durationSec: input },
      suggestedDurationSec: null,
    });
  });
});

describe('auto-start time', () => {
  test.each([
    ['7', '5', '07:05'],
    ['16', '', '16:00'],
    ['٠', '٣٠', '00:30'],
  ])('hour %j and minute %j is %s', (startHour, startMinute, expected) => {
    const { fields } = parseInputs({ repeatDays: [1], startHour, startMinute });
    expect(fields.autoStartTime).toBe(expected);
  });

  test.each([
    ['', '30', /Enter a start time/],
    ['24', '00', /hour must be from 0 to 23/],
    ['9', '60', /minute must be from 0 to 59/],
  ])(
    'hour %j and minute %j is an error',
    (startHour, startMinute, expected) => {
      const { errors } = parseInputs({
        repeatDays: [1],
        startHour,
        startMinute,
      });
      expect(errors.autoStartTime).toMatch(expected);
    },
  );

  test('it is ignored while no day is on', () => {
    expect(parseInputs({ startHour: '99' })).toMatchObject({
      fields: { autoStartTime: null },
      errors: { autoStartTime: null },
    });
  });
});
