export type ErrorParameters = Record<string, string | number>;

/** A refusal, sent as RFC 9457 problem JSON. The app translates `code` with `parameters`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly parameters: ErrorParameters;

  constructor(status: number, code: string, detail: string, parameters: ErrorParameters = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.parameters = parameters;
  }
}

export function requireFound<Entity>(
  entity: Entity | undefined,
  entityType: string,
  id: string,
): Entity {
  if (entity === undefined) throw new ApiError(404, 'not_found', `No ${entityType} with id ${id}`);
  return entity;
}

export function assertPermitted(isPermitted: boolean, detail: string): asserts isPermitted {
  if (!isPermitted) throw new ApiError(403, 'not_permitted', detail);
}

export function assertCurrentVersion(current: number, requested: number | undefined): void {
  if (requested !== undefined && requested !== current) {
    throw new ApiError(409, 'version_conflict', `version is ${current}, not ${requested}`);
  }
}
