import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../src/services/apiError';

interface StoredRecord {
  id: string;
}

interface RecordStore {
  setCollection(path: string, items: unknown[]): void;
  answerRequest(method: string, template: string, id: string | undefined, body: unknown): unknown;
}

export function createRefusal(
  status: number,
  code: string,
  parameters: ApiError['parameters'] = {},
): ApiError {
  return new ApiError({ status, code, detail: code, parameters });
}

/** REST semantics over arrays: `/things` is a collection, and `/things/{id}` one of its records. */
export function createRecordStore(): RecordStore {
  const collections = new Map<string, StoredRecord[]>();

  function answerRequest(
    method: string,
    template: string,
    id: string | undefined,
    body: unknown,
  ): unknown {
    const path = template.replace(/\/\{id\}$/, '');
    const items = collections.get(path) ?? [];
    const isCollection = path === template;
    if (isCollection && method === 'get') return { items, nextCursor: null };

    const existing = isCollection ? undefined : items.find(item => item.id === id);
    if (!existing && (method === 'get' || method === 'patch'))
      throw createRefusal(404, 'not_found');
    if (method === 'get') return existing;
    if (method === 'delete') {
      collections.set(
        path,
        items.filter(item => item !== existing),
      );
      return undefined;
    }

    const entity = {
      ...existing,
      ...(body as object),
      id: isCollection || !id ? createUuid() : id,
    };
    collections.set(
      path,
      existing ? items.map(item => (item === existing ? entity : item)) : [...items, entity],
    );
    return method === 'put' ? { entity, applied: true } : entity;
  }

  return {
    setCollection: (path, items) => void collections.set(path, items as StoredRecord[]),
    answerRequest,
  };
}
