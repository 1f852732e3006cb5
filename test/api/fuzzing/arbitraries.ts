import { createHash } from 'node:crypto';
import fc, { type Arbitrary } from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const SAMPLE_FACTOR = Number(process.env.FUZZ_FACTOR ?? 1);

const NUMBERS = [0, -1, 1, 0.5, 1e-7, 5e-324, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, 8.64e15 + 1];

export const STRINGS = Object.values({
  blank: ['', ' ', '\n', '\u200b', '\ufeff'],
  unicode: ['\0', 'a\0b', '\ud800', '\uffff', '\u202e', 'İß', '小説', '👨‍👩‍👧‍👦', 'ﷺ'.repeat(30)],
  long: ['a'.repeat(129), 'a '.repeat(90), `e${'\u0301'.repeat(300)}`, 'x'.repeat(5000)],
  syntax: [
    "'",
    '"',
    '\\',
    '%',
    '_',
    '*',
    'a:* & !(',
    'NEAR(a b)',
    '$1',
    '{}',
    '<b>',
    '=1+1',
    'a/b',
  ],
  propertyNames: ['__proto__', 'constructor', 'null'],
  numeric: ['0', '-1', '1.5', '1e999', 'NaN', '9'.repeat(20), 'isbn:', '9780306406157'],
  cursors: ['1_a', '0_\0', `${'9'.repeat(15)}_a`, '2147483648_a'],
  times: ['0000-01-01', '2023-02-30', '2024-02-29', '9999-12-31', '24:00', 'Pacific/Kiritimati'],
}).flat();

const wrongTypeArbitrary = fc.constantFrom(undefined, null, true, 1, 'a', [], [[]], [null], {});

/** The parts of a valibot schema or action that `mutateValue` reads. */
interface SchemaNode {
  type: string;
  entries?: Record<string, SchemaNode>;
  item?: SchemaNode;
  wrapped?: SchemaNode;
  options?: unknown[];
  pipe?: SchemaNode[];
  requirement?: unknown;
}

function listBounds({ pipe = [], requirement }: SchemaNode): number[] {
  return typeof requirement === 'number' ? [requirement] : pipe.flatMap(listBounds);
}

function mutateWithinType(schema: SchemaNode, value: unknown, ids: string[]): Arbitrary<unknown> {
  const { type, entries, item, wrapped, options } = schema;
  if (wrapped) return mutateWithinType(wrapped, value, ids);
  if (entries) return mutateObject(entries, value, ids);
  if (item) {
    const items = (value ?? []) as unknown[];
    const newItems = fc.array(mutateValue(item, items[0], ids), { maxLength: 3 });
    return fc.oneof(
      newItems,
      newItems.map((extraItems) => [...items, ...extraItems]),
    );
  }
  if (type === 'picklist') return fc.constantFrom(...options);
  if (type === 'boolean') return fc.boolean();
  const numbers = fc.oneof(fc.constantFrom(...listBounds(schema), ...NUMBERS), fc.nat(100));
  const strings = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...STRINGS) },
    { weight: 2, arbitrary: fc.constantFrom(...ids) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
  if (type === 'number') return numbers;
  return type === 'string' ? strings : fc.oneof(numbers, strings);
}

function mutateValue(schema: SchemaNode, value: unknown, ids: string[]) {
  return fc.oneof(
    { weight: 6, arbitrary: mutateWithinType(schema, value, ids) },
    wrongTypeArbitrary,
  );
}

/**
 * Changes one or two fields of `validValue`, so that many inputs pass validation and reach the
 * handler. `ids` name records that exist, and are tried in fields of every kind.
 */
export function mutateObject(
  entries: SchemaNode['entries'],
  validValue: object = {},
  ids: string[],
) {
  const fields = Object.entries(entries).map(([name, schema]) =>
    fc.tuple(fc.constant(name), mutateValue(schema, validValue[name], ids)),
  );
  if (fields.length === 0) return fc.record({ unknownField: wrongTypeArbitrary });
  return fc
    .array(fc.oneof(...fields), { minLength: 1, maxLength: 2 })
    .map((changes) => ({ ...validValue, ...Object.fromEntries(changes) }));
}

/** Truncates `file` or overwrites a few of its bytes. */
export function mutateFile(file: Buffer) {
  const index = fc.nat(file.length - 1);
  const overwrittenFile = fc
    .array(fc.tuple(index, fc.nat(255)), { maxLength: 4 })
    .map((changes) => {
      const copy = Buffer.from(file);
      for (const [byteIndex, byte] of changes) copy[byteIndex] = byte;
      return copy;
    });
  return fc.oneof(
    overwrittenFile,
    index.map((length) => file.subarray(0, length)),
  );
}

/** Returns the same values on every run of the current test, and other ones in each other test. */
export function sampleValues<Value>(arbitrary: Arbitrary<Value>, sampleCount: number) {
  const nameHash = createHash('sha256').update(expect.getState().currentTestName).digest();
  const seed = SEED ^ nameHash.readInt32LE();
  return fc.sample(arbitrary, { seed, numRuns: sampleCount * SAMPLE_FACTOR, unbiased: true });
}
