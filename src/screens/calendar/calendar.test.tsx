import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createRefusal } from '../../../dev/fakes/recordStore';
import {
  buildShift,
  buildShiftTimes,
  buildStaffedShift,
  DAY_TEMPLATE,
} from '../../../dev/fixtures/shifts';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';
import * as pills from './components/ShiftPill';

async function openCalendar({ shifts = [buildShift()], path = '/calendar', ...options } = {}) {
  const device = createTestDevice({ role: 'officer', ...options });
  const { api } = device;
  function storeShift(date, version) {
    const shift = buildShift({ ...buildShiftTimes(date), version });
    api.seed('/shifts', [shift]);
    return shift;
  }
  api.seed('/shifts', shifts);
  api.seed('/shift-templates', [DAY_TEMPLATE]);
  api.handle('get', '/shifts/{id}/replacements', () => ({ requests: [], vacancies: [] }));
  api.handle('get', '/slots/{id}/candidates', () => ({ eligible: [], excluded: [] }));
  api.handle('post', '/shifts', ({ body }) => storeShift(body.date, 1));
  api.handle('patch', '/shifts/{id}', ({ body }) =>
    storeShift(body.date ?? body.start.slice(0, 10), body.version + 1),
  );
  await device.renderApp(path);
  await screen.findByRole('tab', { name: 'Mois' });
  await advanceTime(100);
  const pressButton = async name => device.user.press(await screen.findByRole('button', { name }));
  return { ...device, pressButton };
}

/** There is no layout engine, so the target day is given the only frame on the screen. */
async function dragShiftTo(date, finalState = State.END) {
  const cell = screen.getByTestId(`day-${date}`).parent.instance;
  cell.measureInWindow = onMeasure => onMeasure(100, 100, 50, 50);
  act(() =>
    fireGestureHandler(getByGestureTestId('drag-shift-1'), [
      { state: State.BEGAN, absoluteX: 120, absoluteY: 500 },
      { state: State.ACTIVE, absoluteX: 120, absoluteY: 500 },
      { state: finalState, absoluteX: 120, absoluteY: 120 },
    ]),
  );
  await advanceTime(100);
}

test('a shift added from a template shows 0 of 4 in the month and in the week', async () => {
  const { user, pressButton } = await openCalendar({ shifts: [] });

  await pressButton('lundi 18 janvier');
  await pressButton('Ajouter un premier quart');
  await pressButton(/6\sh à 18\sh/);

  expect(await screen.findByText('0 sur 4')).toBeOnTheScreen();
  await user.press(screen.getByRole('tab', { name: 'Semaine' }));
  expect(screen.getByText('17 au 23 janv.')).toBeOnTheScreen();
  expect(screen.getByText('0 sur 4')).toBeOnTheScreen();
});

test('an empty month has a single button to add a shift on a phone', async () => {
  await openCalendar({ shifts: [] });

  expect(await screen.findByRole('button', { name: 'Ajouter un premier quart' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ajouter un quart' })).toBeNull();
});

test('without a template, adding a shift leads through creating one', async () => {
  const { api, user, pressButton } = await openCalendar({ member: { stationIds: ['station-2'] } });
  api.handle('post', '/shift-templates', ({ body }) => {
    api.seed('/shift-templates', [{ ...DAY_TEMPLATE, ...body }]);
    return DAY_TEMPLATE;
  });

  await pressButton('Ajouter un quart');
  await pressButton('Ajouter un premier modèle');
  await user.paste(await screen.findByLabelText('Nom'), 'Renfort');
  await pressButton('Créer le modèle');

  expect(await screen.findByRole('button', { name: /Renfort/ })).toBeOnTheScreen();
});

test.each(['shifts', 'members'])(
  'a live event on %s renders only the shift that changed',
  async topic => {
    const renderPill = jest.spyOn(pills, 'ShiftPill');
    const otherShift = buildShift({ id: 'shift-2', ...buildShiftTimes('2027-01-20') });
    const { api, platform } = await openCalendar({
      shifts: [buildShift(), otherShift],
      width: 1440,
    });
    renderPill.mockClear();

    api.seed('/shifts', [buildShift({ name: 'Renfort' }), otherShift]);
    act(() => platform.sockets.at(-1).emitEvent('message', { type: 'changed', topic }));
    await advanceTime(100);

    expect(renderPill.mock.calls.map(([{ shift }]) => shift.name)).toEqual(['Renfort']);
  },
);

test('dragging a shift onto a day moves it there', async () => {
  await openCalendar();

  await dragShiftTo('2027-01-14');

  expect(screen.getByLabelText(/jeudi 14 janvier · 1 quart/)).toBeOnTheScreen();
});

test('undo puts a dragged shift back', async () => {
  const { pressButton } = await openCalendar();
  await dragShiftTo('2027-01-14');

  await pressButton('Annuler');

  expect(await screen.findByLabelText(/mardi 12 janvier.*1 quart/)).toBeOnTheScreen();
});

test('an interrupted drag moves nothing', async () => {
  const { api } = await openCalendar();

  await dragShiftTo('2027-01-14', State.CANCELLED);

  expect(api.listRequests('patch', '/shifts/{id}')).toEqual([]);
});

test('a refused move is explained and rolled back', async () => {
  const { api } = await openCalendar();
  api.handle('patch', '/shifts/{id}', () => Promise.reject(createRefusal(403, 'not_permitted')));
  api.handle('get', '/shifts', () => Promise.reject(createRefusal(500, 'internal_error')));

  await dragShiftTo('2027-01-14');

  expect(screen.getByText('Action non autorisée')).toBeOnTheScreen();
  expect(screen.getByLabelText(/mardi 12 janvier.*1 quart/)).toBeOnTheScreen();
});

test('a swipe to the left shows the next month', async () => {
  await openCalendar();

  act(() => fireGestureHandler(getByGestureTestId('period-swipe'), [{ translationX: -120 }]));

  expect(await screen.findByText('Février 2027')).toBeOnTheScreen();
});

test('the understaffed filter hides full shifts', async () => {
  const fullShift = buildStaffedShift({ memberId: 'member-2' }, { id: 'shift-2' });

  await openCalendar({ shifts: [buildShift(), fullShift], path: '/calendar?filter=understaffed' });

  expect(screen.getByText('0 sur 4')).toBeOnTheScreen();
  expect(screen.queryByText('1 sur 1')).not.toBeOnTheScreen();
});

test('a filter without a match offers to show every shift', async () => {
  const { pressButton } = await openCalendar({ path: '/calendar?filter=cancelled' });

  await pressButton('Voir tous les quarts');

  expect(screen.getByText('0 sur 4')).toBeOnTheScreen();
});

test("a phone's week lists the days before the selected one", async () => {
  await openCalendar({ path: '/calendar?view=week&date=2027-01-16' });

  expect(screen.getByRole('heading', { name: 'Dimanche 10 janvier' })).toBeOnTheScreen();
});

test('the segments of an on-call block join into one bar', async () => {
  const [start, middle, end] = [12, 13, 14].map(day => `2027-01-${day}T06:00:00-05:00`);
  const segment = { type: 'on_call', block: { start, end }, missingSkills: [] };
  const shifts = [
    buildShift({ ...segment, start, end: middle }),
    buildShift({ ...segment, id: 'shift-2', start: middle, end }),
  ];

  await openCalendar({ shifts, width: 1440 });

  const [first, second] = screen.getAllByLabelText(/^12 au 14 janvier/);
  expect(first).toHaveStyle({ borderTopRightRadius: 0 });
  expect(second).toHaveStyle({ borderTopLeftRadius: 0 });
  expect(second).toBeEmptyElement();
});

test("the member's approved leave marks its days", async () => {
  const { api, renderApp } = createTestDevice();
  const leave = { id: 'leave-1', status: 'approved', startsOn: '2027-01-20', endsOn: '2027-01-21' };
  api.handle('get', '/leaves', () => ({ items: [leave], nextCursor: null }));

  await renderApp('/calendar');

  expect(await screen.findAllByLabelText(/En congé/)).toHaveLength(2);
});

test('a server that does not answer delays the calendar by 100 ms at most', async () => {
  const { api, renderApp } = createTestDevice();
  api.handle('get', '/shifts', () => new Promise(() => undefined));

  await renderApp('/calendar');
  await advanceTime(100);

  expect(screen.getByText('Janvier 2027')).toBeOnTheScreen();
});

test('a link to the calendar requests its month once', async () => {
  const { api } = await openCalendar({ path: '/calendar?date=2027-03-10&filter=mine' });

  const requests = api.listRequests('get', '/shifts');

  expect(requests.filter(({ query }) => query.from === '2027-02-28')).toHaveLength(1);
});

test("the week starts on the department's first day", async () => {
  await openCalendar({ path: '/calendar?view=week', department: { weekStartDay: 1 } });

  expect(screen.getByText('11 au 17 janv.')).toBeOnTheScreen();
});

test('a link with an invalid date opens the current month', async () => {
  await openCalendar({ path: '/calendar?date=2027-13-45' });

  expect(screen.getByText('Janvier 2027')).toBeOnTheScreen();
});

test.each(['month', 'week'])('a wide %s names the crew', async view => {
  const shifts = [buildStaffedShift({ memberId: 'member-2', displayName: 'Noah Bouchard' })];

  await openCalendar({ shifts, path: `/calendar?view=${view}`, width: 1440 });

  expect(await screen.findByText('Noah Bouchard')).toBeOnTheScreen();
});

test('a firefighter is not offered to add a shift', async () => {
  await openCalendar({ role: 'firefighter', shifts: [] });

  expect(screen.getByText('Aucun quart ce mois-ci')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Ajouter/ })).not.toBeOnTheScreen();
});
