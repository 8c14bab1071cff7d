import { setUpTests } from 'react-native-reanimated';

setUpTests();

// React Native has these globals, and its Jest preset does not. A test is idle between timers.
global.requestIdleCallback = (callback) =>
  Number(setTimeout(() => callback({ didTimeout: false, timeRemaining: () => 0 })));
global.cancelIdleCallback = (handle) => clearTimeout(handle);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The sheet's mock plays no closing animation, so its portal does not wait for one.
jest.mock('@gorhom/portal', () => {
  const actual = jest.requireActual('@gorhom/portal');
  const { createElement } = jest.requireActual('react');
  return {
    PortalProvider: actual.PortalProvider,
    Portal: ({ children }: { children: unknown }) => createElement(actual.Portal, null, children),
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit its measured size, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 4000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
  };
});
