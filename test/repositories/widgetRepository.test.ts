import { millisecondsInHour } from 'date-fns/constants';
import { removeAccount } from '../../src/repositories/accountRepository';
import { refreshHistory } from '../../src/repositories/historyRepository';
import { openPropertyLink } from '../../src/repositories/widgetRepository';
import { createPropertyLink } from '../../src/services/deepLink';
import { setPerformanceHandlers } from '../support/testPerformance';
import {
  addTestAccount,
  startRuntime,
  startSignedInRuntime,
  TEST_PROPERTY,
  type TestRuntime,
} from '../support/testRuntime';

const CLIENT_PROPERTY = {
  accountId: 'account-2',
  siteUrl: 'sc-domain:client.test',
};

function openClientProperty(runtime: TestRuntime) {
  const { accountId, siteUrl } = CLIENT_PROPERTY;
  return addTestAccount(runtime, {
    accountId,
    properties: [{ siteUrl, permissionLevel: 'full' }],
  });
}

/** Opens example.com, then client.test of another account. */
async function startWidgetRuntime() {
  const runtime = await startSignedInRuntime();
  await openClientProperty(runtime);
  setPerformanceHandlers(runtime);
  return { ...runtime, ...runtime.dependencies };
}

test('the widget keeps the first property that was opened', async () => {
  const { homeWidget } = await startWidgetRuntime();

  expect(homeWidget.getSnapshot()?.propertyName).toBe('example.com');
});

test('a creator profile, which has no figures, is not the default', async () => {
  const runtime = await startSignedInRuntime({
    properties: [
      {
        siteUrl: 'sc-creator-profile:instagram.com/ana',
        permissionLevel: 'owner',
      },
    ],
  });

  await openClientProperty(runtime);

  expect(runtime.dependencies.homeWidget.getSnapshot()?.propertyName).toBe(
    'client.test',
  );
});

test('refreshing the history publishes its figures', async () => {
  const { homeWidget, store } = await startWidgetRuntime();

  await store.dispatch(refreshHistory({ ...TEST_PROPERTY, searchType: 'web' }));

  expect(homeWidget.getSnapshot()?.clicks.value).toBe('70');
});

test('the background task refreshes an inactive property on the free tier', async () => {
  const { backgroundTask, homeWidget } = await startWidgetRuntime();

  await backgroundTask.runHandler();

  expect(homeWidget.getSnapshot()).toMatchObject({
    propertyName: 'example.com',
    clicks: { value: '70' },
  });
});

test('a background task without a connection keeps the figures', async () => {
  const { backgroundTask, clock, homeWidget, network } =
    await startWidgetRuntime();
  await backgroundTask.runHandler();
  clock.advance(6 * millisecondsInHour);
  network.setOnline(false);

  await backgroundTask.runHandler();

  expect(homeWidget.getSnapshot()?.clicks.value).toBe('70');
});

test('a background task that cannot open the storage keeps the snapshot', async () => {
  const { dependencies } = await startWidgetRuntime();
  jest
    .spyOn(dependencies.userStorage, 'getAllKeys')
    .mockRejectedValue(new Error('the database is locked'));
  await startRuntime(dependencies);

  await dependencies.backgroundTask.runHandler();

  expect(dependencies.homeWidget.getSnapshot()).not.toBeNull();
});

test("removing the property's account clears the snapshot", async () => {
  const { homeWidget, store } = await startWidgetRuntime();

  await store.dispatch(removeAccount(TEST_PROPERTY.accountId));

  expect(homeWidget.getSnapshot()).toBeNull();
});

test("the snapshot's link makes its property active", async () => {
  const { homeWidget, store } = await startWidgetRuntime();

  store.dispatch(openPropertyLink(homeWidget.getSnapshot()!.deepLink));

  expect(store.getState().settings.activeProperty).toEqual(TEST_PROPERTY);
});

test('a link to a property that the user does not have is ignored', async () => {
  const { store } = await startWidgetRuntime();

  store.dispatch(
    openPropertyLink(
      createPropertyLink({ ...TEST_PROPERTY, accountId: 'account-3' }),
    ),
  );

  expect(store.getState().settings.activeProperty).toEqual(CLIENT_PROPERTY);
});
