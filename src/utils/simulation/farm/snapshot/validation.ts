export function assertValid(isValid: boolean, description: string): asserts isValid {
  if (!isValid) throw new Error(`Invalid colony snapshot: ${description}`);
}

export function isCount(value: unknown): value is number {
  return Number.isInteger(value) && (value as number) >= 0;
}

/** Returns items[index], and throws when index is not a position in items. */
export function getValidItem<Item>(items: readonly Item[], index: number, name: string): Item {
  const item = typeof index === 'number' ? items[index] : undefined;
  if (item === undefined) throw new Error(`Invalid colony snapshot: ${name} ${index} does not exist`);
  return item;
}

/** Copies the fields of template from a flat record. Throws when one differs in type or is not finite. */
export function copyValidRecord<Value extends object>(record: Value, template: Value, name: string): Value {
  const copy = { ...template };
  for (const key of Object.keys(template) as (keyof Value)[]) {
    const value = record[key];
    const isValid = typeof value === typeof template[key] && (typeof value !== 'number' || Number.isFinite(value));
    if (!isValid) assertValid(false, `${name}.${String(key)} is ${String(value)}`);
    copy[key] = value;
  }
  return copy;
}
