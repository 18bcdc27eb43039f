import fc from 'fast-check';

const edgeTexts = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '_',
  "'",
  '\\',
  '<script>',
  '{{name}}',
  '__proto__',
  'NaN',
  '1e999',
  '-1',
  'x'.repeat(3000),
];
const edgeDates = [
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
];
const edgeNumbers = [0, -1, 0.5, 5e-324, 90, -90, 180, 2 ** 31, 2 ** 53, 1e308];

export const malformedValue = fc.oneof(
  fc.constantFrom<unknown>(...edgeTexts, ...edgeDates),
  fc.constantFrom(...edgeNumbers),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  fc.array(fc.uuid(), { maxLength: 8 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Text that can be percent-encoded, which a lone surrogate cannot. */
export const malformedText = malformedValue.map((value) =>
  Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString(),
);

/** `validFields` with one of `names` replaced. The others stay valid, so the handler can be reached. */
export function replaceOneField(
  validFields: object,
  names: string[],
  value: fc.Arbitrary<unknown>,
) {
  return fc
    .tuple(fc.constantFrom(...names), value)
    .map(([name, malformed]) => ({ ...validFields, [name]: malformed }));
}

const validPosition = {
  time: '2027-01-01T00:00:00Z',
  id: '00000000-0000-4000-8000-000000000000',
  group: 'open',
  groupIndex: 0,
  sequence: 1,
  distanceKm: 1,
};

/** Decodes to JSON with the fields that the lists' cursors use. */
export const malformedCursor = replaceOneField(
  validPosition,
  Object.keys(validPosition),
  malformedValue,
).map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

/** `image` with some bytes overwritten, and cut short. */
export function corruptImage(image: Buffer) {
  const index = fc.nat(image.length - 1);
  return fc
    .tuple(fc.array(fc.tuple(index, fc.nat(255)), { maxLength: 8 }), fc.option(index))
    .map(([edits, length]) => {
      const copy = Buffer.from(image);
      for (const [editIndex, byte] of edits) copy[editIndex] = byte;
      return copy.subarray(0, length ?? image.length);
    });
}
