import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { advanceTime, createTestDevice } from '../../dev/testing/renderApp';
import { SAMPLE_ID, serveSampleResponses } from '../../dev/testing/sampleResponses';
import { NotFoundState, NotPermittedState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { navigationRef } from '../navigation/navigationRef';
import { routes } from '../navigation/routes';

/** Home comes last, because once loaded it also renders under every other screen. */
const ROUTE_NAMES = Object.keys(routes).reverse();
const PATH_PARAMETER = /:(\w+)(\([^)]*\))?/g;
const PARAMETER_VALUES = { targetType: 'asset', entityType: 'member' };
const TABLET_WITH_LARGE_TEXT = { width: 1366, height: 1024, scale: 2, fontScale: 2 };

/** A browser shows such a string. A phone throws. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listStringsOutsideText);
}

function isVerticalScrollView({ type, props }) {
  return type === 'RCTScrollView' && !props.horizontal;
}

function countNestedScrollViews() {
  return screen.UNSAFE_root.findAll(isVerticalScrollView).filter(
    view => view.findAll(isVerticalScrollView).length > 1,
  ).length;
}

function expectLoadedScreen() {
  expect(screen.UNSAFE_queryByType(ErrorState)?.props.error).toBeUndefined();
  expect(screen.UNSAFE_queryAllByType(NotPermittedState).length).toBe(0);
  expect(screen.queryAllByRole('progressbar').length).toBe(0);
  expect(listStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
  expect(countNestedScrollViews()).toBe(0);
}

test.each(ROUTE_NAMES)('%s renders its data without a warning', async routeName => {
  const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  consoleSpies.forEach(spy => spy.mockClear());
  const member = { id: SAMPLE_ID, stationIds: [SAMPLE_ID] };
  const { api, renderApp } = createTestDevice({ role: 'admin', member });
  serveSampleResponses(api);
  const path = routes[routeName].path.replace(
    PATH_PARAMETER,
    (_match, name) => PARAMETER_VALUES[name] ?? SAMPLE_ID,
  );

  await renderApp(`/${path}`);
  await advanceTime(100);
  await advanceTime(100);
  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  expect(screen.UNSAFE_queryAllByType(NotFoundState).length).toBe(routeName === 'NotFound' ? 1 : 0);
  expectLoadedScreen();

  act(() => Dimensions.set({ window: TABLET_WITH_LARGE_TEXT }));
  await advanceTime(100);
  await advanceTime(100);
  expectLoadedScreen();
  expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});
