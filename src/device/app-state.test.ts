import { type AppStateStatus, AppState as NativeAppState } from 'react-native';

import { appState } from './app-state';

function collectChanges(statuses: AppStateStatus[]) {
  const addEventListener = jest.spyOn(NativeAppState, 'addEventListener');
  const changes: boolean[] = [];
  appState.addForegroundListener((isInForeground) => changes.push(isInForeground));
  const emitStatus = addEventListener.mock.lastCall![1] as (status: AppStateStatus) => void;
  statuses.forEach((status) => emitStatus(status));
  return changes;
}

it('reports nothing for a system dialog over the app', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([]);
});

it('reports leaving and returning once each', () => {
  expect(collectChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});
