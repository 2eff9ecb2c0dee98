const { configure } = require('@testing-library/react-native');
const { Platform, ReactNativeVersion } = require('react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real sheet needs native views, so its makers ship this for Jest.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// The test renderer lays nothing out, so lists are given a phone's size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(100),
  };
});

// The preset reports version 1000, which sends libraries down their old paths.
const { major, minor } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

configure({ asyncUtilTimeout: 20_000 });

// The app talks to a real server, whose answers can't be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
