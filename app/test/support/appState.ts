import { beforeEach, jest } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';
import { settle } from './TestApp';

const listeners = new Set<(state: AppStateStatus) => void>();

// React Native's own mock never removes a listener.
beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

export const emitAppState = (state: AppStateStatus) =>
  settle(() => {
    AppState.currentState = state;
    listeners.forEach(listener => listener(state));
  });
