import { cleanupAsync, configure } from '@testing-library/react-native';

// With an empty Jest cache, the first render transforms React Native's lazily required modules.
configure({ asyncUtilTimeout: 90_000 });

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

// Testing Library's own clean-up yields to the event loop first, so timers would fire outside act().
afterEach(cleanupAsync);

// A test that expects a message calls mockClear on the console method.
afterEach(() => {
  const messages = consoleSpies.flatMap(({ mock }) => mock.calls);
  consoleSpies.forEach((spy) => spy.mockClear());
  expect(messages).toEqual([]);
});
