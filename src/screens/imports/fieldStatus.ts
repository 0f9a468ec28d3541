import type { ImportField } from '../../services/imports';

export function hasSource({ columnIndexes, fixedValue }: ImportField): boolean {
  return columnIndexes.length > 0 || fixedValue !== '';
}

export function isMissing(field: ImportField): boolean {
  return field.isRequired && !hasSource(field);
}

export function getValueLabel({ options }: ImportField, value: string): string {
  return options?.find(option => option.value === value)?.label ?? value;
}

export function findReplacement({ replacements }: ImportField, text: string): string | undefined {
  return replacements.find(replacement => replacement.text === text)?.value;
}
