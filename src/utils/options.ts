export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

export function buildOptions<Value extends string>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map(value => ({ value, label: getLabel(value) }));
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}
