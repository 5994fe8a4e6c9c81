import { AppState } from 'react-native';
import { createFakeConnectivity } from '../../../dev/fakes/fakeConnectivity';
import { createSystemStore } from './systemStore';

it('notices a move to the foreground that happens before it starts', () => {
  AppState.currentState = 'background';
  const store = createSystemStore({ connectivity: createFakeConnectivity() });
  AppState.currentState = 'active';

  const stop = store.start();

  expect(store.getState().isForeground).toBe(true);
  stop();
});
