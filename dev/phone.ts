import { createNativeDependencies } from '../src/platform/native/createNativeDependencies';
import { registerPhoneApp } from '../src/registerPhoneApp';
import { createFakeBilling } from '../test/fakes/fakeBilling';

const dependencies = createNativeDependencies({
  // On Android, `adb reverse` forwards this port to the development machine.
  apiBaseUrl: 'http://localhost:8080',
  redirectUrl: 'app.rankline://oauth',
});

registerPhoneApp({
  ...dependencies,
  billing: createFakeBilling(dependencies.clock),
});
