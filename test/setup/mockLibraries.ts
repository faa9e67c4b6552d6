// Jest has no require.context; this builds the same context from the route files.
jest.mock('@/routeContext', () => ({
  routeContext: jest
    .requireActual('expo-router/internal/testing')
    .requireContext(`${__dirname}/../../src/app`),
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `arcada://${path}`,
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  // Like this mock's animations, camera moves then end at once, inside of the test's act() scope.
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro bundles this source file; in the CommonJS build, some gesture callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('../fakes/FakeFlashList').FakeFlashList,
}));
// When Node's Buffer exists, this library takes Expo's UTF-8-only TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
  return encoding;
});
