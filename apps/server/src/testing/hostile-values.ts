import fc from 'fast-check';

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

const WRONG_TYPES = [
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  1e308,
  '',
  [],
  [null],
  [[]],
  {},
  { toString: 1, length: 5 },
];
const TEXTS = [
  ' ',
  'a\0b',
  'a\ud800b',
  "'; DROP TABLE posts; --",
  '%_\\',
  '{a,"b"}',
  '$1 $& (*[',
  '../..',
  'constructor',
  '\u202e🎉\n',
  'x'.repeat(5000),
];
const BY_FORMAT: Record<string, unknown[]> = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  date: ['0000-01-01', '0001-01-01', '1970-01-01', '2027-02-30', '9999-12-31'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '2020-01-01T00:00:00.9999999999+16:00',
  ],
};

/** Values at and past the limits that the schema states. */
function edgesOf(schema: JsonSchema): unknown[] {
  const { type, format = '', minimum = 0, maximum = 2 ** 31, maxLength, items, anyOf = [] } = schema;
  const edges = [...(BY_FORMAT[format] ?? []), ...(schema.enum ?? []), ...anyOf.flatMap(edgesOf)];
  if (type === 'integer' || type === 'number')
    edges.push(minimum - 1, minimum, maximum, maximum + 1, 2 ** 31);
  if (type === 'string' && !format && !schema.enum) edges.push(...TEXTS);
  if (maxLength) edges.push('🎉'.repeat(maxLength), '\u0001'.repeat(maxLength), 'a'.repeat(maxLength + 1));
  if (items)
    edges.push(
      ...edgesOf(items).flatMap((edge) => [[edge], [edge, edge]]),
      Array(1000).fill(items.enum?.[0] ?? 0),
    );
  return edges;
}

/** The schema's edges, with wrong types and arbitrary JSON drawn from the seed. */
export function hostileValues(schema: JsonSchema, seed: number): unknown[] {
  const drawn = fc.oneof(
    { arbitrary: fc.constantFrom<unknown>(...WRONG_TYPES, ...TEXTS), weight: 3 },
    fc.jsonValue({ maxDepth: 2 }),
  );
  return [
    null,
    ...edgesOf(schema),
    ...fc.sample(drawn, { seed, numRuns: Number(process.env.FUZZ_DRAWS ?? 6) }),
  ];
}

/** Copies of a valid value, each with one part replaced, at any depth that the value has. */
export function* mutations(
  valid: unknown,
  schema: JsonSchema,
  seed: number,
): Generator<(fresh: never) => unknown> {
  for (const value of hostileValues(schema, seed)) yield () => value;
  const parts = Array.isArray(valid) ? { 0: schema.items ?? {} } : (schema.properties ?? {});
  for (const [index, [name, part]] of Object.entries<JsonSchema>(parts).entries()) {
    for (const mutate of mutations(Object(valid)[name], part, seed * 31 + index + 1)) {
      yield (fresh: Record<string, never>) =>
        Object.assign(structuredClone(fresh ?? {}), { [name]: mutate(fresh?.[name]) });
    }
  }
}
