import fc from 'fast-check';
import * as z from 'zod';

import { editsSchema } from '../../../shared/api/wire';
import { idSchema, timeSchema, urgeSchema } from '../../../shared/records/schemas';
import { aHistory, anUrge } from '../../__fixtures__/records';
import { START } from '../../__fixtures__/testDevice';
import { typedUrgeName } from '../typedNames';
import { quickParser } from './quickParser';

const ID = '6ec2ca85-c683-469a-86ba-9ccfcf584266';
const TIME = '2027-01-01T12:00:00.000Z';
const LEFT_OUT = undefined;

/** Right for one field, or just wrong, or right only once it is tidied. */
const VALUES = [
  ...[LEFT_OUT, null, true, false, [], {}, { other: 1 }, { '': 1 }, { other: 1.5 }],
  ...[0, -1, 1.5, 23, 24, 337, 1_000_000_001, 2 ** 53],
  ...[
    '',
    ' ',
    '\u200b',
    ' Lamp ',
    '5',
    'a'.repeat(25),
    'a'.repeat(81),
    'a'.repeat(281),
    'a'.repeat(9_000),
  ],
  ...[ID, ID.toUpperCase(), ID.slice(1), 'EUR', 'eur', 'kept', 'cooling'],
  ...[TIME, '2027-01-01T13:00:00+01:00', '2027-02-30T12:00:00.000Z', '2027-01-01'],
  ...['https://shop.example/p', 'ftp://shop.example'],
];

const URGES = [
  anUrge(START, {
    originalId: ID,
    firstParkedAt: TIME,
    link: 'https://shop.example/p',
    note: 'Blue',
    decisionEnteredAt: null,
    neverParked: false,
  }),
  ...aHistory({ urges: 30, now: START }).urges,
];
const EDITS = [
  { by: 'a', at: START, seen: { b: 1 } },
  { by: 'a', at: START },
];

const asInAFile = (value) => JSON.parse(JSON.stringify(value ?? null));
const outcomeOf = ({ data, error }) => ({ data, issues: error?.issues });

describe.each([
  { name: 'urges', schema: urgeSchema, samples: URGES, wrap: (urge) => urge },
  { name: 'edits', schema: editsSchema, samples: EDITS, wrap: (edit) => ({ status: edit }) },
])('$name', ({ schema, samples, wrap }) => {
  const parser = quickParser(schema);
  const shape = schema.shape ?? schema.valueType.shape;
  const fields = [...Object.keys(shape), 'later', 'constructor', '__proto__'];

  function expectAgreement(value) {
    const expected = outcomeOf(schema.safeParse(asInAFile(value)));
    expect(outcomeOf(parser.safeParse(asInAFile(value)))).toEqual(expected);
  }

  test('that are right come back uncopied', () => {
    for (const raw of samples.map(wrap).map(asInAFile))
      expect(parser.safeParse(raw).data).toBe(raw);
  });

  test('get zod’s answer with any value in any field, or in place of them all', () => {
    for (const value of VALUES) {
      [value, wrap(value), { [String(value)]: samples[0] }].forEach(expectAgreement);
      for (const field of fields) expectAgreement(wrap({ ...samples[0], [field]: value }));
    }
    expectAgreement({ ['__proto__']: samples[0] });
  });

  test('get zod’s answer with several fields changed', () => {
    const value = fc.oneof(fc.constantFrom(...VALUES), fc.jsonValue({ maxDepth: 1 }));
    const changes = fc.array(fc.tuple(fc.constantFrom(...fields), value), { maxLength: 3 });
    fc.assert(
      fc.property(fc.constantFrom(...samples), changes, (sample, changed) =>
        expectAgreement(wrap(Object.fromEntries([...Object.entries(sample), ...changed])))
      ),
      { seed: 1, numRuns: 1_000 }
    );
  });
});

test.each([
  ['an id', idSchema],
  ['a time', timeSchema],
  ['a typed name', typedUrgeName],
  ['a transform', z.string().transform((text) => text.length)],
  ['a default', z.object({ other: z.int().default(2) })],
  ['a fallback', z.object({ other: z.int().catch(2) })],
])('%s gets zod’s answer for any value', (_name, schema) => {
  const answersOf = (parser) => VALUES.map((value) => outcomeOf(parser.safeParse(value)));
  expect(answersOf(quickParser(schema))).toEqual(answersOf(schema));
});
