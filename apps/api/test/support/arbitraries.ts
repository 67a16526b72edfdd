import fastCheck, { type Arbitrary } from 'fast-check';

const SEED = Number(process.env.TEST_SEED ?? 1);
const RUN_MULTIPLIER = Number(process.env.TEST_RUN_MULTIPLIER ?? 1);

// Characters that mean something to PostgreSQL, LIKE, tsquery, JSON, HTML, URLs or HTTP headers.
const SPECIAL_CHARACTERS = [...'\0\n\r\t "\'\\%_:*&|!()<>{},;/@.-+0é\u0301\u200b\u202e\ufdfa\uffff😀İß中', '\ud800'];
const BOUNDARY_NUMBERS = [0, -1, 1.5, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53, 1e308];
const BOUNDARY_IDS = ['1', '01', '2147483648', '999999999999999999', '9223372036854775808'];
const BOUNDARY_DATES = ['0000-01-01', '0001-01-01', '1970-01-01', '2023-02-29', '9998-12-31', '9999-12-31'];
const BOUNDARY_TEXTS = [
  ...BOUNDARY_IDS,
  ...BOUNDARY_DATES.flatMap((date) => [date, `${date}T00:00:00.000Z`, `${date}T23:59:59-23:59`]),
  ...['', 'null', 'NaN', '__proto__', 'constructor', '00000000-0000-0000-0000-000000000000'],
];

const specialCharacter = fastCheck.constantFrom(...SPECIAL_CHARACTERS);

export const arbitraryText = fastCheck.oneof(
  fastCheck.constantFrom(...BOUNDARY_TEXTS),
  fastCheck.string({ unit: specialCharacter, maxLength: 3 }),
  fastCheck.string({ unit: 'binary' }),
  fastCheck
    .tuple(specialCharacter, fastCheck.constantFrom(30, 100, 160, 254, 1000))
    .map(([character, length]) => character.repeat(length)),
);

export const arbitraryJson = fastCheck.oneof(
  arbitraryText,
  fastCheck.constantFrom<unknown>(...BOUNDARY_NUMBERS, null, true, [], {}, { toString: null }),
  fastCheck.jsonValue({ maxDepth: 2 }),
);

/** Generates `text` with one special character inserted. */
function createTextMutation(text: string) {
  return fastCheck
    .tuple(fastCheck.nat(text.length), specialCharacter)
    .map(([index, character]) => text.slice(0, index) + character + text.slice(index));
}

function createSameTypeMutation(value: unknown): Arbitrary<unknown> {
  if (typeof value === 'number') return fastCheck.constantFrom(...BOUNDARY_NUMBERS);
  if (typeof value === 'string') {
    if (/^\d+$/.test(value)) return fastCheck.constantFrom(...BOUNDARY_IDS);
    if (/^\d{4}-/.test(value)) return fastCheck.constantFrom(...BOUNDARY_DATES).map((date) => date + value.slice(10));
    return createTextMutation(value);
  }
  if (Array.isArray(value)) {
    const elementMutations = value.map((item, index) => createMutation(item).map((next) => value.with(index, next)));
    return fastCheck.oneof(fastCheck.constant([...value, ...value]), ...elementMutations);
  }
  if (value instanceof Object) {
    const fieldMutations = Object.entries(value).map(([name, field]) =>
      fastCheck.option(createMutation(field), { nil: undefined }).map((next) => ({ ...value, [name]: next })),
    );
    return fastCheck.oneof(...fieldMutations);
  }
  return fastCheck.constant(null);
}

/** Generates `value` with one part changed, repeated or omitted, so that many results pass validation. */
export function createMutation(value: unknown): Arbitrary<unknown> {
  return fastCheck.oneof(
    { arbitrary: createSameTypeMutation(value), weight: 3 },
    { arbitrary: arbitraryJson, weight: 1 },
  );
}

function listInvalidValues(value: unknown): unknown[] {
  if (typeof value === 'number') return [-1, 2 ** 31];
  if (typeof value !== 'string') return [];
  if (/^\d+$/.test(value)) return ['9223372036854775808'];
  if (/^\d{4}-/.test(value)) return [`0000${value.slice(4)}`];
  return [`${value}\0`, `${value}\ud800`];
}

/** Puts a value that PostgreSQL refuses into each field in turn. A short random run would miss most of these. */
export function listFieldMutations(value: unknown): unknown[] {
  if (Array.isArray(value)) {
    return value.flatMap((item, index) => listFieldMutations(item).map((next) => value.with(index, next)));
  }
  if (!(value instanceof Object)) return listInvalidValues(value);
  return Object.entries(value).flatMap(([name, field]) =>
    listFieldMutations(field).map((next) => ({ ...value, [name]: next })),
  );
}

/** Checks `examples`, then `runCount` random values. `name` varies the seed between properties. */
export function assertProperty<Value>(
  name: string,
  arbitrary: Arbitrary<Value>,
  runCount: number,
  checkValue: (value: Value) => Promise<void>,
  examples: Value[] = [],
) {
  const parameters = {
    seed: fastCheck.hash(`${SEED} ${name}`),
    examples: examples.map((example): [Value] => [example]),
    numRuns: examples.length + runCount * RUN_MULTIPLIER,
    unbiased: true,
  };
  return fastCheck.assert(fastCheck.asyncProperty(arbitrary, checkValue), parameters);
}
