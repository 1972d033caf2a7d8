import * as z from 'zod';

/** True only if the schema accepts the value and changes nothing in it. */
type Test = (value: unknown) => boolean;

const isPlainObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;

/** zod's checks report on a payload. It makes one for each value, where this uses one again. */
function withChecks(hasType: Test, checks: readonly z.core.$ZodCheck[]): Test {
  if (checks.length === 0) return hasType;
  const steps = checks.map(({ _zod }) => _zod.check);
  let payload: z.core.ParsePayload = { value: undefined, issues: [] };
  return (value) => {
    if (!hasType(value)) return false;
    payload.value = value;
    for (let index = 0; index < steps.length; index += 1) {
      steps[index]!(payload as z.core.ParsePayload<never>);
      if (payload.issues.length === 0) continue;
      payload = { value: undefined, issues: [] };
      return false;
    }
    return payload.value === value;
  };
}

const mayBeLeftOut = ({ _zod }: z.core.$ZodType): boolean =>
  _zod.optin === 'optional' && _zod.optout === 'optional';

function testOfFields(shape: z.core.$ZodShape): Test {
  const fields = new Map(
    Object.entries(shape).map(([name, schema]) => [
      name,
      { passes: testOf(schema), isRequired: !mayBeLeftOut(schema) },
    ])
  );
  const required = [...fields.values()].filter(({ isRequired }) => isRequired).length;
  return (value) => {
    if (!isPlainObject(value)) return false;
    let missing = required;
    for (const name in value) {
      const field = fields.get(name);
      if (!field?.passes(value[name])) return false;
      if (field.isRequired) missing -= 1;
    }
    return missing === 0;
  };
}

function testOfEntries(keyPasses: Test, valuePasses: Test): Test {
  return (value) => {
    if (!isPlainObject(value)) return false;
    for (const key in value)
      if (key === '__proto__' || !keyPasses(key) || !valuePasses(value[key])) return false;
    return true;
  };
}

/** Without the schema's checks. Any type that is not named here is left to zod. */
function testOfType({ _zod: { def, values } }: z.core.$ZodTypes): Test {
  if (def.type === 'string') return (value) => typeof value === 'string';
  if (def.type === 'boolean') return (value) => typeof value === 'boolean';
  if (def.type === 'number') return Number.isFinite;
  if (def.type === 'enum' || def.type === 'literal') {
    const allowed = new Set<unknown>(values);
    return (value) => allowed.has(value);
  }
  if (def.type === 'object') return testOfFields(def.shape);
  // With a fixed set of keys, zod also wants each of them.
  if (def.type === 'record' && def.keyType._zod.def.type === 'string')
    return testOfEntries(testOf(def.keyType), testOf(def.valueType));
  if (def.type !== 'optional' && def.type !== 'nullable') return () => false;
  const innerPasses = testOf(def.innerType);
  return def.type === 'nullable' ? (value) => value === null || innerPasses(value) : innerPasses;
}

function testOf(schema: z.core.$ZodType): Test {
  const { checks = [] } = schema._zod.def;
  // A format, such as `z.guid()`, is its own first check.
  const all = schema instanceof z.core.$ZodCheck ? [schema, ...checks] : checks;
  return withChecks(testOfType(schema as z.core.$ZodTypes), all);
}

export interface Parser<Output> {
  safeParse(raw: unknown): z.ZodSafeParseResult<Output>;
}

/**
 * Answers as the schema does, but gives a value that is already right back uncopied. It runs the
 * schema's own checks, and zod parses whatever fails one, needs tidying or has an unknown field.
 * `z.compile` would do this, but needs `new Function`, which the page's security policy forbids.
 */
export function quickParser<Output>(schema: z.ZodType<Output>): Parser<Output> {
  const passes = testOf(schema);
  return {
    safeParse: (raw) =>
      passes(raw) ? { success: true, data: raw as Output } : schema.safeParse(raw),
  };
}
