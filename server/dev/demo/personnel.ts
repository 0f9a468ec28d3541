import type { DepartmentContext } from '../../src/context.ts';
import { createMember, updateMember } from '../../src/modules/members/editService.ts';
import type { Member, NewMember } from '../../src/modules/members/schemas.ts';
import { findMembers } from '../../src/modules/members/service.ts';
import { createStation, listStations, updateStation } from '../../src/modules/stations/service.ts';
import { addDays } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { pickItem, switchActor, type DemoDepartment } from './demoDepartment.ts';
import { TEST_LOGINS } from './testLogins.ts';

const CREW_NAMES = `
  Isabelle Lavoie, Patrick Ouellet, Nadia Pelletier, Simon Bélanger, Josée Lévesque, Martin Leblanc,
  Éric Paquette, Caroline Girard, Luc Simard, Geneviève Boucher, Daniel Caron, Mélanie Beaulieu,
  Sofia Roy, Alexis Cloutier, Maude Dubé, Émile Côté, Félix Poirier, Rosalie Fournier,
  Noah Bouchard, Gabriel Lapointe, Anaïs Leclerc, Camille Fortin, Thomas Lefebvre, Jade Poulin,
  Amadou Diallo, Olivier Thibault, Charlotte St-Pierre, Mathieu Nadeau, Linh Nguyen, Raphaël Landry,
  Florence Martel, Samuel Bédard, William Grenier, Marie-Ève Lessard, Antoine Bernier, Zoé Richard,
  Jean-Philippe Michaud-Desrosiers, Sarah O’Connor, Xavier Hébert, Étienne Couture, Laurie Turcotte,
  Vincent Lachance, Mateo Alvarez, Audrey Parent, Hugo Blais, Noémie Gosselin, Jérémie Savard,
  Élodie Proulx, Benoît Demers, Fabienne Joseph, Cédric Perreault, Justine Boudreau, Maxime Lemieux,
  Ariane Cyr, Nathan Perron, Chloé Dufour`
  .split(',')
  .map(name => name.trim());

const OFFICER_COUNT = 12;
const FIRST_RECRUIT_INDEX = 50;
const SPECIALTIES = [
  'first_responder',
  'extrication',
  'firefighter_2',
  'aerial_operator',
  'hazmat',
];

function buildEmail(displayName: string): string {
  const asciiName = displayName.normalize('NFD').replaceAll(/[^A-Za-z -]/g, '');
  return `${asciiName.toLowerCase().replace(' ', '.')}@tocsin.test`;
}

export const DEMO_EMAILS = [
  ...Object.values(TEST_LOGINS).map(({ email }) => email),
  ...CREW_NAMES.map(buildEmail),
];

function describePosition(index: number): Pick<NewMember, 'role' | 'rank' | 'skills'> {
  if (index >= FIRST_RECRUIT_INDEX) return { role: 'firefighter', rank: 'Recrue', skills: [] };
  const skills = ['firefighter_1', pickItem(SPECIALTIES, index)];
  if (index < OFFICER_COUNT) {
    return {
      role: 'officer',
      rank: index < 3 ? 'Capitaine' : 'Lieutenant',
      skills: [...skills, 'officer'],
    };
  }
  const isOperator = index % 9 < 6;
  return {
    role: 'firefighter',
    rank: 'Pompier',
    skills: isOperator ? [...skills, 'pump_operator', 'driver'] : skills,
  };
}

async function seedStations(context: DepartmentContext): Promise<DemoDepartment['stations']> {
  const firstStation = pickItem(await listStations(context), 0);
  return [
    await updateStation(context, firstStation.id, { address: '120, rue Principale' }),
    await createStation(context, { name: 'Caserne 2', address: '48, chemin du Lac-Vert' }),
    await createStation(context, { name: 'Caserne 3', address: '905, rang des Érables' }),
  ];
}

export async function seedPersonnel(
  departmentContext: DepartmentContext,
  accountIdsByEmail: Map<string, string>,
): Promise<DemoDepartment> {
  const founder = pickItem(await findMembers(departmentContext, {}), 0);
  const context = await switchActor(departmentContext, founder);
  const stations = await seedStations(context);
  let memberCount = 1;

  function addMember(member: NewMember & { email: string }): Promise<Member> {
    memberCount += 1;
    const hireDate = addDays(getToday(context), (memberCount - 62) * 97);
    return createMember(context, {
      accountId: accountIdsByEmail.get(member.email),
      phone: `819 555-01${String(memberCount).padStart(2, '0')}`,
      employeeNumber: String(100 + memberCount).padStart(4, '0'),
      hireDate,
      rankDate: addDays(hireDate, 120),
      ...member,
    });
  }

  const stationIds = [stations[0].id];
  const logins = {
    admin: await updateMember(context, founder.id, {
      rank: 'Directeur',
      skills: ['officer', 'firefighter_1', 'firefighter_2'],
      phone: '819 555-0101',
      employeeNumber: '0101',
    }),
    officer: await addMember({
      ...TEST_LOGINS.officer,
      stationIds,
      rank: 'Lieutenant',
      employment: 'full_time',
      skills: ['officer', 'firefighter_1', 'firefighter_2', 'first_responder'],
    }),
    firefighter: await addMember({
      ...TEST_LOGINS.firefighter,
      stationIds,
      rank: 'Pompier',
      employment: 'part_time',
      skills: ['firefighter_1', 'pump_operator', 'driver', 'first_responder'],
    }),
    prevention: await addMember({
      ...TEST_LOGINS.prevention,
      stationIds,
      rank: 'Pompier',
      employment: 'full_time',
      skills: ['firefighter_1', 'hazmat'],
    }),
  };
  for (const [index, displayName] of CREW_NAMES.entries()) {
    await addMember({
      ...describePosition(index),
      displayName,
      email: buildEmail(displayName),
      employment: index < 3 || index === 12 ? 'full_time' : 'part_time',
      stationIds: [pickItem(stations, index).id],
    });
  }
  return { context, stations, logins, members: await findMembers(context, {}) };
}
