import { z } from 'zod';
import { i18n } from '../../i18n';
import type { Rotation, RotationInput } from '../../services/rotations';
import type { CalendarDate } from '../../utils/calendarDate';
import { createNumberField, dateField } from '../../utils/validation';

export const PATTERNS = [
  'weekly',
  'on_call_week',
  'twenty_four_hour',
  'ten_fourteen',
  'custom',
] as const;
export const MAX_CYCLE_DAYS = 84;

export interface RotationFormValues {
  stationId: string;
  pattern: Rotation['pattern'];
  anchorDate: string;
  cycleDays: string;
  weekdays: string[];
  templates: { templateId: string; dayIndexes: string[] }[];
  teams: { teamId: string; offsetDays: string }[];
}

function requireCount(count: number): z.ZodArray<z.ZodString> {
  return z
    .array(z.string())
    .length(count, { error: () => i18n.t('rotations.fields.exactCount', { count }) });
}

const daysField = z.array(z.string().transform(Number)).min(1);
const templateIdsField = z.array(
  z.object({ templateId: z.string() }).transform(({ templateId }) => templateId),
);
const teamIdsField = z.array(z.object({ teamId: z.string() }).transform(({ teamId }) => teamId));

const weeklySchema = z
  .object({
    pattern: z.literal('weekly'),
    templates: templateIdsField.min(1).max(10),
    weekdays: daysField,
  })
  .transform(({ templates, ...fields }) => ({ ...fields, templateIds: templates }));

const teamPresetSchema = z
  .discriminatedUnion('pattern', [
    z.object({
      pattern: z.literal('on_call_week'),
      anchorDate: dateField,
      templates: templateIdsField.pipe(requireCount(1)),
      teams: teamIdsField.min(2, { error: () => i18n.t('rotations.fields.atLeastTwo') }).max(12),
    }),
    z.object({
      pattern: z.literal('twenty_four_hour'),
      anchorDate: dateField,
      templates: templateIdsField.pipe(requireCount(1)),
      teams: teamIdsField.pipe(requireCount(4)),
    }),
    z.object({
      pattern: z.literal('ten_fourteen'),
      anchorDate: dateField,
      templates: templateIdsField.pipe(requireCount(2)),
      teams: teamIdsField.pipe(requireCount(4)),
    }),
  ])
  .transform(({ templates, teams, ...fields }) => ({
    ...fields,
    templateIds: templates,
    teamIds: teams,
  }));

const customSchema = z
  .object({
    pattern: z.literal('custom'),
    anchorDate: dateField,
    cycleDays: createNumberField(z.int().min(1).max(MAX_CYCLE_DAYS)),
    templates: z
      .array(z.object({ templateId: z.string(), dayIndexes: daysField }))
      .min(1)
      .max(10),
    teams: z
      .array(z.object({ teamId: z.string(), offsetDays: createNumberField(z.int().min(0)) }))
      .max(12),
  })
  .superRefine(({ cycleDays, templates, teams }, context) => {
    const days = [
      ...templates.flatMap(({ dayIndexes }) => dayIndexes),
      ...teams.map(({ offsetDays }) => offsetDays),
    ];
    const minimum = Math.max(...days) + 1;
    if (cycleDays >= minimum) return;
    const message = i18n.t('rotations.fields.cycleTooShort', { minimum });
    context.addIssue({ code: 'custom', path: ['cycleDays'], message });
  });

/** Each pattern validates only the fields that it shows. */
export const rotationFormSchema: z.ZodType<RotationInput, RotationFormValues> = z
  .transform((values: RotationFormValues): unknown => values)
  .pipe(z.discriminatedUnion('pattern', [weeklySchema, teamPresetSchema, customSchema]));

export function takesOneTemplate(pattern: Rotation['pattern']): boolean {
  return pattern === 'on_call_week' || pattern === 'twenty_four_hour';
}

export function getDefaultRotationValues(
  stationId: string,
  today: CalendarDate,
): RotationFormValues {
  return {
    stationId,
    pattern: 'weekly',
    anchorDate: today,
    cycleDays: '14',
    weekdays: ['0', '1', '2', '3', '4', '5', '6'],
    templates: [],
    teams: [],
  };
}

/** The fields that the rotation's pattern does not show get their defaults. */
export function toRotationFormValues(rotation: Rotation, today: CalendarDate): RotationFormValues {
  const { stationId, pattern, anchorDate, cycleDays, templates, teams } = rotation;
  const cycleValues =
    pattern === 'weekly'
      ? { weekdays: (templates[0]?.dayIndexes ?? []).map(String) }
      : { anchorDate, cycleDays: String(cycleDays) };

  return {
    ...getDefaultRotationValues(stationId, today),
    ...cycleValues,
    pattern,
    templates: templates.map(entry => ({ ...entry, dayIndexes: entry.dayIndexes.map(String) })),
    teams: teams.map(entry => ({ ...entry, offsetDays: String(entry.offsetDays) })),
  };
}
