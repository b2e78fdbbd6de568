import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

/** Values that have broken some server: of the wrong type, at an edge, or unfit for a database or a page. */
const BAD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00',
    '\u202e',
    '%',
    '\\',
    "' or 1=1 --",
    '$1',
    '<script>',
    'a\r\nb',
    '__proto__',
    'constructor',
  ],
  ...[
    '👨‍👩‍👧'.repeat(30),
    'ㄱ'.repeat(6000),
    'NaN',
    '-1',
    '1e99',
    '2147483648',
    '24:00',
    '25:61',
    ',',
    'W10',
    'e30',
  ],
  ...[
    '0000-01-01',
    '0001-01-01',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '1970-01-01T00:00:00Z',
  ],
  ...[
    ['x', 'y'],
    ['\0', '\0'],
    [1e99, randomUUID()],
    [null, null],
    [{}, []],
  ].map((cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url')),
  randomUUID(),
];
const BAD_NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1 - 2 ** 53, 1e308];
const WRONG_TYPES = [undefined, null, true, 7, 'text', [], {}, [null], [[]]];

/** A value that fits the JSON Schema, as far as can be told. `known` gives real values for a field. */
export function fitting(schema: any, known: (field: string) => unknown[], field = ''): fc.Arbitrary<any> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fitting(choices[0], known, field);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).map(([name, inner]) => [
      name,
      fitting(inner, known, name),
    ]);
    return fc.record(Object.fromEntries(fields), {
      requiredKeys: schema.required ?? [],
      noNullPrototype: true,
    });
  }
  if (schema.type === 'array')
    return fc.array(fitting(schema.items ?? {}, known, field), {
      minLength: schema.minItems ?? 0,
      maxLength: Math.max(schema.minItems ?? 0, 1),
    });
  if (schema.type === 'boolean') return fc.boolean();
  if (/integer|number/.test(schema.type)) {
    const least = Math.max(schema.minimum ?? 1, 1);
    return fc.constantFrom(least, least + 1, schema.maximum ?? least);
  }
  const real = known(schema.format?.startsWith('date') ? schema.format : field);
  if (real.length > 0) return fc.constantFrom(...real);
  return schema.pattern ? fc.stringMatching(new RegExp(schema.pattern)) : fc.constant('도담');
}

/** Copies of `value` with one part spoiled: every part, in every way that suits its type. */
export function spoiled(value: unknown): unknown[] {
  const whole = [
    ...WRONG_TYPES,
    ...(typeof value === 'string' ? BAD_TEXT : typeof value === 'number' ? BAD_NUMBERS : []),
  ];
  if (Array.isArray(value))
    return [
      ...whole,
      [...value, ...value],
      Array(1200).fill(value[0]),
      ...spoiled(value[0] ?? '').map((item) => [item]),
    ];
  if (typeof value !== 'object' || value === null) return whole;
  return [
    ...whole,
    ...Object.entries(value).flatMap(([name, part]) =>
      spoiled(part).map((bad) => ({ ...value, [name]: bad })),
    ),
  ];
}
