import { removeAccount } from '../../src/repositories/accountRepository';
import {
  addTestAccount,
  startSignedInRuntime,
  type TestRuntime,
  waitForStorage,
} from '../support/testRuntime';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await startSignedInRuntime();
});

async function setOnline(isOnline: boolean) {
  runtime.dependencies.network.setOnline(isOnline);
  await waitForStorage(runtime);
}

function getRegisteredSecret() {
  return runtime.dependencies.pushGateway.deviceSecret;
}

test('sign-in registers the device', () => {
  expect(getRegisteredSecret()).toBe('secret-1');
});

test('the registration follows the network status', async () => {
  await setOnline(false);
  expect(getRegisteredSecret()).toBeUndefined();

  await setOnline(true);
  expect(getRegisteredSecret()).toBe('secret-1');
});

test('the registration ends with the last account', async () => {
  await addTestAccount(runtime, { accountId: 'account-2' });

  await runtime.runTask(removeAccount('account-1'));
  expect(getRegisteredSecret()).toBe('secret-1');

  await runtime.runTask(removeAccount('account-2'));
  expect(getRegisteredSecret()).toBeUndefined();
});
