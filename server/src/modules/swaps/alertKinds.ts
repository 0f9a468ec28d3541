import { z } from 'zod';
import type { Language } from '../../db/schema.generated.ts';
import { formatDay, formatTime } from '../../time/formatting.ts';
import { defineAlertKind, type AlertKind, type AlertText } from '../alerts/alertKind.ts';

/** `start` is a local date-time. */
const parametersSchema = z.object({
  duties: z.array(z.object({ memberName: z.string(), start: z.string() })),
});

type AlertParameters = z.infer<typeof parametersSchema>;
export type SwapAlertKind = AlertKind<AlertParameters>;

const DUTY_SEPARATORS: Record<Language, string> = { fr: ' et ', en: ' and ' };

function defineSwapAlertKind(name: string, titles: Record<Language, string>): SwapAlertKind {
  function renderText({ duties }: AlertParameters, language: Language): AlertText {
    const descriptions = duties.map(
      ({ memberName, start }) =>
        `${memberName} (${formatDay(start, language)}, ${formatTime(start, language)})`,
    );
    return { title: titles[language], body: descriptions.join(DUTY_SEPARATORS[language]) };
  }

  return defineAlertKind({
    name,
    category: 'replacements',
    parametersSchema,
    getPath: swapId => `/swaps/${swapId}`,
    text: {
      fr: parameters => renderText(parameters, 'fr'),
      en: parameters => renderText(parameters, 'en'),
    },
  });
}

export const PROPOSED_ALERT = defineSwapAlertKind('swap_proposed', {
  fr: 'On vous propose un échange de quarts',
  en: 'You have been offered a shift swap',
});

export const APPROVAL_ALERT = defineSwapAlertKind('swap_approval', {
  fr: 'Échange accepté, en attente d’approbation',
  en: 'Swap accepted, awaiting approval',
});

export const COMPLETED_ALERT = defineSwapAlertKind('swap_completed', {
  fr: 'Échange conclu : l’horaire est à jour',
  en: 'Swap completed: the schedule is updated',
});

export const DECLINED_ALERT = defineSwapAlertKind('swap_declined', {
  fr: 'Échange refusé : vous gardez votre quart',
  en: 'Swap declined: you keep your shift',
});

export const REFUSED_ALERT = defineSwapAlertKind('swap_refused', {
  fr: 'Échange refusé par un officier : vous gardez votre quart',
  en: 'Swap refused by an officer: you keep your shift',
});

export const WITHDRAWN_ALERT = defineSwapAlertKind('swap_withdrawn', {
  fr: 'Échange retiré : vous gardez votre quart',
  en: 'Swap withdrawn: you keep your shift',
});

export const EXPIRED_ALERT = defineSwapAlertKind('swap_expired', {
  fr: 'Cet échange n’est plus possible',
  en: 'This swap is no longer possible',
});

export const swapAlertKinds: AlertKind[] = [
  PROPOSED_ALERT,
  APPROVAL_ALERT,
  COMPLETED_ALERT,
  DECLINED_ALERT,
  REFUSED_ALERT,
  WITHDRAWN_ALERT,
  EXPIRED_ALERT,
];
