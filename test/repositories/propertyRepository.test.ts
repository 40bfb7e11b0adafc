import { waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { appOpened } from '../../src/store/deviceSlice';
import { selectActiveProperty } from '../../src/store/selectors';
import { startSignedInRuntime, TEST_PROPERTY } from '../support/testRuntime';

it('updates a permission level when the app opens after an hour', async () => {
  const { store, dependencies, runTask } = await startSignedInRuntime({
    expiresIn: 7200,
  });
  dependencies.server.setHandler('GET /properties', () => ({
    properties: [
      { siteUrl: TEST_PROPERTY.siteUrl, permissionLevel: 'restricted' },
    ],
  }));
  dependencies.clock.advance(millisecondsInHour);

  await runTask(async dispatch => dispatch(appOpened()));

  await waitFor(() =>
    expect(selectActiveProperty(store.getState())?.permissionLevel).toBe(
      'restricted',
    ),
  );
});
