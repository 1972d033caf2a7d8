export type Cache<Value> = (key: string, create: () => Value) => Value;

/** Creates the value for each key once. */
export function cached<Value>(): Cache<Value> {
  const values = new Map<string, Value>();
  return (key, create) => {
    const value = values.get(key) ?? create();
    values.set(key, value);
    return value;
  };
}
