import { groupBy } from '../../../tables/aggregates.ts';
import { canManageStation } from '../../auth/permissions.ts';
import { buildLooseKey } from '../values/text.ts';
import type { Choice, Field, References } from './definition.ts';

export type ChoiceNames<Value extends string> = Record<
  Value,
  [french: string, english: string, ...aliases: string[]]
>;

export function defineChoices<Value extends string>(
  names: ChoiceNames<Value>,
): (references: References) => Choice[] {
  return ({ language }) =>
    Object.entries<ChoiceNames<Value>[Value]>(names).map(([value, [fr, en, ...aliases]]) => ({
      value,
      label: { fr, en }[language],
      aliases: [value, fr, en, ...aliases],
    }));
}

function listStationChoices({ stations }: References): Choice[] {
  return stations.map(({ id, name, archived }) => {
    const number = /\d+/.exec(name)?.[0];
    const aliases = number ? [number, `caserne ${number}`, `station ${number}`] : [];
    return { value: id, label: name, aliases, isArchived: archived };
  });
}

/** Members who share a name are labelled with an identifier too. */
function listMemberChoices({ membersById }: References): Choice[] {
  const groups = groupBy([...membersById.values()], member => buildLooseKey(member.displayName));
  return [...groups.values()].flatMap(namesakes =>
    namesakes.map(({ id, displayName, employeeNumber, email, active }) => ({
      value: id,
      label:
        namesakes.length > 1 ? `${displayName} (${employeeNumber ?? email ?? id})` : displayName,
      aliases: [displayName, employeeNumber, email].filter(alias => alias !== null),
      isArchived: !active,
    })),
  );
}

export function suggestOnlyStation({ actor, stations }: References): string | undefined {
  const managed = stations.filter(({ id, archived }) => !archived && canManageStation(actor, id));
  return managed.length === 1 ? managed[0]?.id : undefined;
}

export const PERSON_NAME_PARTS = [
  'prénom, first name, given name, first',
  'nom de famille, last name, surname, family name, last, nom, name',
];

export const STATION_FIELD: Field = {
  key: 'stationId',
  type: 'choice',
  labels: { fr: 'Caserne', en: 'Station' },
  aliases: 'caserne, station, no caserne, station no, fire station, fire hall, hall',
  listChoices: listStationChoices,
};

export const MEMBER_FIELD: Field = {
  key: 'memberId',
  type: 'choice',
  labels: { fr: 'Membre', en: 'Member' },
  aliases: `membre, member, pompier, firefighter, employé, employee, attribué à, assigned to,
    issued to, matricule, employee no, courriel, email, nom complet, full name, nom du membre,
    nom du pompier, member name, employee name, nom, name`,
  parts: PERSON_NAME_PARTS,
  hints: { fr: 'Nom, matricule ou courriel', en: 'Name, employee number or email' },
  listChoices: listMemberChoices,
};

export const ADDRESS_FIELD: Field = {
  key: 'address',
  type: 'text',
  labels: { fr: 'Adresse', en: 'Address' },
  aliases: `adresse complète, adr comple, adresse civique, full address, street address,
    civic address, emplacement, localisation, location`,
  parts: [
    'no civique, civique, civic no, street no, house no',
    'générique, type de voie',
    'liaison, particule',
    'spécifique, rue, nom de rue, voie, street, street name, adresse, address',
    'street type, street suffix',
    'direction, orientation, street direction',
  ],
};

export const SERIAL_FIELD: Field = {
  key: 'serial',
  type: 'text',
  labels: { fr: 'Numéro de série', en: 'Serial number' },
  aliases: 'série, s/n, niv, vin, no de lot, lot no, lot',
};

export const MODEL_FIELD: Field = {
  key: 'model',
  type: 'text',
  labels: { fr: 'Modèle', en: 'Model' },
};

export const STATUS_FIELD: Field = {
  key: 'status',
  type: 'choice',
  labels: { fr: 'État', en: 'Status' },
  aliases: 'statut',
};

export const NOTES_FIELD: Field = {
  key: 'notes',
  type: 'text',
  labels: { fr: 'Notes', en: 'Notes' },
  aliases:
    'notes, note, remarques, remarque, commentaires, commentaire, remarks, comments, description',
};
