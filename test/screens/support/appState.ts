import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
  if (type === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export async function emitAppState(status) {
  await act(async () => listeners.forEach((listener) => listener(status)));
}
