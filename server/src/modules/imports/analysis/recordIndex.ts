import type { EntityDefinition, FieldValues } from '../entities/definition.ts';

export interface IndexEntry {
  input: FieldValues;
  identityKeys: string[];
  rowNumber?: number;
}

interface RecordIndex {
  addEntry(entry: IndexEntry): void;
  deleteEntry(entry: IndexEntry): void;
  /** The indexed entry that stands for the same record. */
  findMatch(entry: IndexEntry): IndexEntry | undefined;
}

export function createRecordIndex(
  definition: EntityDefinition,
  records: FieldValues[] = [],
): RecordIndex {
  const entriesByKey = new Map<string, Set<IndexEntry>>();
  const index: RecordIndex = {
    addEntry: entry => {
      for (const key of entry.identityKeys) {
        entriesByKey.set(key, (entriesByKey.get(key) ?? new Set<IndexEntry>()).add(entry));
      }
    },
    deleteEntry: entry => {
      for (const key of entry.identityKeys) entriesByKey.get(key)?.delete(entry);
    },
    findMatch: ({ input, identityKeys }) => {
      for (const key of identityKeys) {
        for (const other of entriesByKey.get(key) ?? []) {
          if (definition.isSameRecord?.(input, other.input) ?? true) return other;
        }
      }
      return undefined;
    },
  };
  for (const input of records) {
    index.addEntry({ input, identityKeys: definition.listIdentityKeys(input) });
  }
  return index;
}
