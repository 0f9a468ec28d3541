import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Tuesday, 2027-01-12, 09:00 in the test department. */
const TEST_START = new Date('2027-01-12T09:00:00-05:00');
const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// There is no layout engine to measure rows, so FlatList, which has the same props, renders them.
jest.mock('@shopify/flash-list', () => {
  const { createElement } = jest.requireActual('react');
  const { FlatList } = jest.requireActual('react-native');
  return {
    FlashList: props =>
      createElement(FlatList, {
        ...props,
        initialNumToRender: 100,
        maintainVisibleContentPosition: undefined,
      }),
  };
});

// No native modal is presented, so there is no dismissal to wait for.
jest.mock('../../src/platform/modalDismissal', () => ({
  waitForModalDismissal: async () => {},
  closeThenRun: async (closeSheet, runAction) => {
    closeSheet();
    runAction();
  },
}));

configure({ asyncUtilTimeout: 5000 });
notifyManager.setNotifyFunction(notify => act(notify));

// Testing Library advances fake timers while it waits, so no test depends on the machine's speed.
beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START });
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
});
