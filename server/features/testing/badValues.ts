import type { Call } from '@guard/core/api/call';
import { z } from 'zod';
import type { LooseInput } from '../../testing/testClient';

/** Normalising it takes seconds, and it fits in the smallest body. */
const SLOW_TEXT = `a${'\u0301'.repeat(16_000)}${'\u0316'.repeat(16_000)}`;

const BAD_VALUES: unknown[] = [
  ...[undefined, null, true, [], [[]], [null], {}, { toString: 1 }],
  JSON.parse('{"__proto__": {"role": "admin"}}'),
  ...[0, -1, 0.5, 1e-320, 90, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...['', ' ', '\0', 'a\0b', '%_\\', `'; drop table members; --`, '__proto__'],
  ...['=1+1\r\n"', '𝕏'.repeat(20), 'ﷺ'.repeat(120), 'x'.repeat(5000)],
  ...['99999999999999999999', '999999999.99', '-1.5', '1:1', 'MQAx', 'YQBi'],
  ...['2000-01-01', '2099-12-31', '2027-02-30', '0000-00-00'],
  '2000-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59.999999-23:59',
  '00000000-0000-0000-0000-000000000000',
  Array(3000).fill(1),
  SLOW_TEXT,
];

type Path = string[];

function pathsIn(value: unknown, path: Path): Path[] {
  const children = value instanceof Object ? Object.entries(value) : [];
  return [
    path,
    ...children.flatMap(([key, child]) => pathsIn(child, [...path, key])),
  ];
}

function withValue(
  whole: unknown,
  [key, ...rest]: Path,
  value: unknown,
): unknown {
  if (key === undefined) {
    return value;
  }
  const copy: any = Array.isArray(whole)
    ? [...whole]
    : { ...(whole as object) };
  copy[key] = withValue(copy[key], rest, value);
  return copy;
}

/** The fields that a part of a call takes, optional ones included. */
const declaredFields = (schema: z.ZodType) =>
  Object.keys(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
      .properties ?? {},
  );

/** The good request with each bad value in each of its fields in turn. */
export function spoiledRequests(call: Call, good: LooseInput) {
  return (['params', 'query', 'body'] as const).flatMap(part => {
    const schema = call[part];
    if (!schema) {
      return [];
    }
    const inUrl = part !== 'body';
    const paths = [
      ...pathsIn(good[part], []).slice(inUrl ? 1 : 0),
      ...declaredFields(schema)
        .filter(field => !(field in (good[part] ?? {})))
        .map(field => [field]),
    ];
    const values = inUrl
      ? BAD_VALUES.filter(value => !(value instanceof Object)).map(String)
      : BAD_VALUES;
    return paths.flatMap(path =>
      values.map(value => {
        const spoiled = withValue(good[part], path, value);
        return {
          input: { ...good, [part]: spoiled },
          label: `${[part, ...path].join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`,
          isSlowText: value === SLOW_TEXT,
          passesSchema: schema.safeParse(spoiled ?? {}).success,
        };
      }),
    );
  });
}
