import { DevSettings } from 'react-native';
import { createNativeDependencies } from '../src/platform/native/createNativeDependencies';
import { registerPhoneApp } from '../src/registerPhoneApp';
import { createFakeBilling } from '../test/fakes/fakeBilling';
import { createFakePushGateway } from './fakePushGateway';

const dependencies = createNativeDependencies({
  // On Android, `adb reverse` forwards this port to the development machine.
  apiBaseUrl: 'http://localhost:8080',
  redirectUrl: 'app.rankline://oauth',
});
const pushGateway = createFakePushGateway(dependencies.pushGateway);

const { store } = registerPhoneApp({
  ...dependencies,
  billing: createFakeBilling(dependencies.clock),
  pushGateway,
});

DevSettings.addMenuItem('Emit a drop alert', () => {
  const { activeProperty } = store.getState().settings;
  if (activeProperty !== null) {
    const firedAt = new Date().toISOString();
    pushGateway.emitAlert({ ...activeProperty, type: 'drop', firedAt });
  }
});
