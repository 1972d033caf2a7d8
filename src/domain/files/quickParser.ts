import * as z from 'zod';

/** True only if the schema accepts the value and changes nothing in it. */
type Test = (value: unknown) => boolean;
type Step = (payload: z.core.ParsePayload<never>, context: { async: false }) => unknown;

const SYNCHRONOUS = { async: false } as const;

const isPlainObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;

/** zod's steps report on a payload. It makes one for each value, where this uses one again. */
function testOfSteps(hasType: Test, steps: Step[]): Test {
  if (steps.length === 0) return hasType;
  let payload: z.core.ParsePayload = { value: undefined, issues: [] };
  return (value) => {
    if (!hasType(value)) return false;
    payload.value = value;
    for (let index = 0; index < steps.length; index += 1) {
      steps[index]!(payload as z.core.ParsePayload<never>, SYNCHRONOUS);
      if (payload.issues.length === 0) continue;
      payload = { value: undefined, issues: [] };
      return false;
    }
    return payload.value === value;
  };
}

function testOfFields(shape: z.core.$ZodShape): Test {
  const fields = new Map(
    Object.entries(shape).map(([name, schema]) => [
      name,
      { passes: testOf(schema), isRequired: schema._zod.optin !== 'optional' },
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

/** Without the schema's checks. Undefined for a type that zod tests as a whole. */
function testOfType({ _zod: { def } }: z.core.$ZodTypes): Test | undefined {
  if (def.type === 'string') return (value) => typeof value === 'string';
  if (def.type === 'number') return Number.isFinite;
  if (def.type === 'object') return testOfFields(def.shape);
  // With a fixed set of keys, zod also wants each of them.
  if (def.type === 'record' && def.keyType._zod.def.type === 'string')
    return testOfEntries(testOf(def.keyType), testOf(def.valueType));
  if (def.type !== 'optional' && def.type !== 'nullable') return undefined;
  const innerPasses = testOf(def.innerType);
  return def.type === 'nullable' ? (value) => value === null || innerPasses(value) : innerPasses;
}

function testOf(schema: z.core.$ZodType): Test {
  const hasType = testOfType(schema as z.core.$ZodTypes);
  if (!hasType) return testOfSteps(() => true, [schema._zod.run]);
  const { checks = [] } = schema._zod.def;
  // A format, such as `z.guid()`, is its own first check.
  const all = schema instanceof z.core.$ZodCheck ? [schema, ...checks] : checks;
  return testOfSteps(
    hasType,
    all.map((check) => check._zod.check)
  );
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
