import type { z } from 'zod';
import type { Language } from '../../db/schema.generated.ts';

export interface AlertText {
  title: string;
  body: string;
}

/** The groups that a member can turn on or off in the notification settings. */
export const ALERT_CATEGORIES = [
  'offers',
  'replacements',
  'schedule',
  'equipment',
  'training',
  'prevention',
] as const;

interface AlertKindDefinition<Parameters> {
  name: string;
  category: (typeof ALERT_CATEGORIES)[number];
  /** Stored rows are parsed with it, so a field added later needs a default. */
  parametersSchema: z.ZodType<Parameters>;
  /** The app path that the alert opens, such as `/shifts/<id>`. */
  getPath(refId: string, parameters: Parameters): string;
  text: Record<Language, (parameters: Parameters) => AlertText>;
}

export interface AlertKind<Parameters = unknown> extends Pick<
  AlertKindDefinition<Parameters>,
  'name' | 'category' | 'parametersSchema'
> {
  renderAlert(
    refId: string,
    storedParameters: unknown,
    language: Language,
  ): AlertText & { path: string };
}

export function defineAlertKind<Parameters>(
  definition: AlertKindDefinition<Parameters>,
): AlertKind<Parameters> {
  return {
    ...definition,
    renderAlert: (refId, storedParameters, language) => {
      const parameters = definition.parametersSchema.parse(storedParameters);
      return {
        ...definition.text[language](parameters),
        path: definition.getPath(refId, parameters),
      };
    },
  };
}
