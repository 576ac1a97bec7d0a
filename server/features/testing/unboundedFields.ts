import type { z } from 'zod';

type Schema = z.core.$ZodType;
type Check = z.core.$ZodChecks['_zod']['def'];

const definitionOf = (schema: Schema) => (schema as z.core.$ZodTypes)._zod.def;

/** Measuring and trimming are all that may be done to input of any size. */
const isCheap = (check: Check) =>
  check.check === 'overwrite'
    ? check.tx(' A\u0301  b ') === 'A\u0301  b'
    : check.check.endsWith('_length');

/**
 * The strings and lists in a schema that can be worked on whatever their size.
 * `isRead` says that a transform or a handler gets the value next.
 */
export function unboundedFields(
  schema: Schema,
  path: string,
  isRead = false,
): string[] {
  const def = definitionOf(schema);
  const checks = (def.checks ?? []).map(check => check._zod.def as Check);
  const within = (inner: Schema) => unboundedFields(inner, path, isRead);

  switch (def.type) {
    case 'string': {
      const limit = checks.findIndex(
        check => check.check === 'max_length' && check.abort,
      );
      const isSound =
        limit < 0
          ? !isRead && checks.every(isCheap)
          : checks.slice(0, limit).every(isCheap);
      return isSound && !('format' in def) ? [] : [path];
    }
    case 'array':
      return checks.some(({ check }) => check === 'max_length')
        ? within(def.element)
        : [path];
    case 'record':
      return [path];
    case 'object':
      return Object.entries(def.shape).flatMap(([key, field]) =>
        unboundedFields(field, `${path} ${key}`, true),
      );
    case 'union':
      return def.options.flatMap(within);
    case 'intersection':
      return [def.left, def.right].flatMap(within);
    case 'pipe': {
      const next = definitionOf(def.out).type;
      return [
        ...unboundedFields(def.in, path, next === 'transform'),
        ...(definitionOf(def.in).type === 'string' ? within(def.out) : []),
      ];
    }
    default:
      return 'innerType' in def ? within(def.innerType) : [];
  }
}
