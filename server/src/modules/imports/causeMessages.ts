/** Why a row is rejected. `{detail}` is the `detail` of the CellError. */
export const CAUSE_MESSAGES = {
  required: { fr: 'Une valeur est requise.', en: 'A value is required.' },
  invalid_value: { fr: 'Cette valeur n’est pas valide.', en: 'This value is not valid.' },
  invalid_email: { fr: 'Ce courriel n’est pas valide.', en: 'This email address is not valid.' },
  invalid_number: { fr: 'Entrez un nombre, sans unité.', en: 'Enter a number, without a unit.' },
  invalid_integer: { fr: 'Entrez un nombre entier.', en: 'Enter a whole number.' },
  invalid_date: {
    fr: 'Entrez une date valide, comme 2027-01-15.',
    en: 'Enter a valid date, such as 2027-01-15.',
  },
  invalid_coordinates: {
    fr: 'Entrez des coordonnées comme 45,5006 et -75,7387.',
    en: 'Enter coordinates such as 45.5006 and -75.7387.',
  },
  too_long: { fr: 'Maximum de {detail} caractères.', en: 'At most {detail} characters.' },
  too_big: { fr: 'Le maximum est {detail}.', en: 'The maximum is {detail}.' },
  too_small: { fr: 'Le minimum est {detail}.', en: 'The minimum is {detail}.' },
  date_in_future: { fr: 'Cette date est dans le futur.', en: 'This date is in the future.' },
  unknown_option: {
    fr: '« {detail} » est inconnu. Associez cette valeur à l’étape Colonnes, ou corrigez-la.',
    en: '“{detail}” is unknown. Match this value in the Columns step, or correct it.',
  },
  ambiguous_option: {
    fr: '« {detail} » a plusieurs correspondances. Choisissez la bonne à l’étape Colonnes.',
    en: '“{detail}” has several matches. Choose the right one in the Columns step.',
  },
  answer_required: {
    fr: 'Cette valeur se lit de plusieurs façons. Répondez à la question sur cette colonne.',
    en: 'This value can be read in several ways. Answer the question about this column.',
  },
  extra_cells: {
    fr: 'Cette ligne a plus de cellules que l’en-tête. Vérifiez ses séparateurs.',
    en: 'This row has more cells than the header. Check its separators.',
  },
  total_row: { fr: 'Cette ligne est un total.', en: 'This row is a total.' },
  repeated_row: {
    fr: 'Cette ligne répète la ligne {detail}.',
    en: 'This row repeats row {detail}.',
  },
  identifier_taken: {
    fr: 'Cette valeur appartient déjà à {detail}.',
    en: 'This value already belongs to {detail}.',
  },
  station_not_managed: {
    fr: 'Vous ne gérez pas cette caserne.',
    en: 'You do not manage this station.',
  },
  member_not_managed: {
    fr: 'Ce membre n’est pas de vos casernes.',
    en: 'This member is not at one of your stations.',
  },
  interval_required: {
    fr: 'Un intervalle est requis avec la date du dernier entretien.',
    en: 'An interval is required with the date of the last maintenance.',
  },
  coordinates_swapped: {
    fr: 'La latitude et la longitude sont inversées.',
    en: 'The latitude and longitude are swapped.',
  },
  coordinates_unsigned: {
    fr: 'La longitude doit être négative.',
    en: 'The longitude must be negative.',
  },
  coordinates_outside_canada: {
    fr: 'Ce point est hors du Canada.',
    en: 'This point is outside Canada.',
  },
  ppe_manufactured_in_future: {
    fr: 'La fabrication est dans le futur.',
    en: 'The manufacture date is in the future.',
  },
  ppe_retirement_too_late: {
    fr: 'Le retrait a lieu au plus tard 10 ans après la fabrication.',
    en: 'Retirement is at most 10 years after manufacture.',
  },
  ppe_retirement_too_early: {
    fr: 'Le retrait précède la fabrication.',
    en: 'Retirement is before manufacture.',
  },
  ppe_date_out_of_range: {
    fr: 'Cette date doit être entre la fabrication et aujourd’hui.',
    en: 'This date must be between manufacture and today.',
  },
  ppe_retired: {
    fr: 'Un article retiré ou périmé ne peut pas être attribué. Effacez le porteur.',
    en: 'A retired or expired item cannot be issued. Clear the wearer.',
  },
  ppe_wearer_inactive: { fr: 'Ce membre est inactif.', en: 'This member is inactive.' },
  certification_issued_in_future: {
    fr: 'L’obtention est dans le futur.',
    en: 'The issue date is in the future.',
  },
  certification_expires_before_issue: {
    fr: 'L’expiration précède l’obtention.',
    en: 'The expiry date is before the issue date.',
  },
};

export type CauseCode = keyof typeof CAUSE_MESSAGES;
