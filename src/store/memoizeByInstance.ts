/** Calls `createValue` once for each instance, and keeps the value for as long as that instance lives. */
export function memoizeByInstance<Instance extends object, Value>(
  createValue: (instance: Instance) => Value,
): (instance: Instance) => Value {
  const values = new WeakMap<Instance, Value>();
  return (instance) => {
    const value = values.get(instance) ?? createValue(instance);
    values.set(instance, value);
    return value;
  };
}
