import type { Employment, Language, MemberRole } from '../../../db/schema.generated.ts';
import {
  defineChoices,
  PERSON_NAME_PARTS,
  STATION_FIELD,
  suggestOnlyStation,
} from './commonFields.ts';
import type { Field } from './definition.ts';

const FEMININE_RANK_NAMES = new Map([
  ['Pompier', ['Pompière']],
  ['Lieutenant', ['Lieutenante']],
  ['Chef aux opérations', ['Cheffe aux opérations']],
  ['Directeur adjoint', ['Directrice adjointe']],
  ['Directeur', ['Directrice']],
]);

export const MEMBER_FIELDS: Field[] = [
  {
    key: 'displayName',
    type: 'text',
    labels: { fr: 'Nom', en: 'Name' },
    aliases: `nom complet, nom et prénom, prénom et nom, nom du membre, nom du pompier, membre,
      employé, full name, member name, employee name, member, employee`,
    parts: PERSON_NAME_PARTS,
    isRequired: true,
  },
  {
    key: 'email',
    type: 'text',
    labels: { fr: 'Courriel', en: 'Email' },
    aliases: 'adresse courriel, adresse électronique, email address, mail',
  },
  {
    key: 'phone',
    type: 'text',
    labels: { fr: 'Téléphone', en: 'Phone' },
    aliases: 'cellulaire, cell, mobile, tél, no de téléphone, phone no, cell phone',
  },
  {
    key: 'employeeNumber',
    type: 'text',
    labels: { fr: 'Matricule', en: 'Employee number' },
    aliases: 'no d’employé, no matricule, employee id, badge, badge no',
  },
  {
    key: 'role',
    type: 'choice',
    labels: { fr: 'Rôle', en: 'Role' },
    isRequired: true,
    listChoices: defineChoices<MemberRole>({
      firefighter: ['Pompier', 'Firefighter', 'pompière'],
      officer: ['Officier', 'Officer', 'officière'],
      prevention: ['Préventionniste', 'Prevention officer', 'tpi'],
      admin: ['Direction', 'Administrator', 'administrateur', 'administratrice'],
    }),
    suggestValue: () => 'firefighter',
  },
  {
    key: 'rank',
    type: 'choice',
    labels: { fr: 'Grade', en: 'Rank' },
    listChoices: ({ ranks }) =>
      ranks.map(({ name }) => ({
        value: name,
        label: name,
        aliases: FEMININE_RANK_NAMES.get(name) ?? [],
      })),
  },
  {
    key: 'employment',
    type: 'choice',
    labels: { fr: 'Emploi', en: 'Employment' },
    aliases: 'statut d’emploi, type d’emploi, employment type, statut, status',
    isRequired: true,
    listChoices: defineChoices<Employment>({
      part_time: [
        'Temps partiel',
        'Part-time',
        'à temps partiel',
        'partiel',
        'volontaire',
        'volunteer',
      ],
      full_time: ['Temps plein', 'Full-time', 'à temps plein', 'permanent', 'career'],
    }),
    suggestValue: () => 'part_time',
  },
  {
    ...STATION_FIELD,
    key: 'stationIds',
    type: 'list',
    labels: { fr: 'Casernes', en: 'Stations' },
    suggestValue: suggestOnlyStation,
  },
  {
    key: 'skills',
    type: 'list',
    labels: { fr: 'Compétences', en: 'Skills' },
    aliases: 'compétence, skill, qualifications',
    listChoices: ({ skills }) =>
      skills.map(({ code, name, archived }) => ({
        value: code,
        label: name,
        aliases: [code],
        isArchived: archived,
      })),
  },
  {
    key: 'hireDate',
    type: 'date',
    labels: { fr: 'Date d’embauche', en: 'Hire date' },
    aliases: 'embauche, date d’entrée, date of hire, hired, start date',
  },
  {
    key: 'rankDate',
    type: 'date',
    labels: { fr: 'Date de nomination', en: 'Date in rank' },
    aliases: 'date d’obtention du grade, date du grade, date de promotion, promotion date',
  },
  {
    key: 'language',
    type: 'choice',
    labels: { fr: 'Langue', en: 'Language' },
    listChoices: defineChoices<Language>({
      fr: ['Français', 'French', 'f'],
      en: ['Anglais', 'English', 'a', 'e'],
    }),
    suggestValue: ({ language }) => language,
  },
];
