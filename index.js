import { createNativeDependencies } from './src/platform/native/createNativeDependencies';
import NativeBuildSettings from './src/platform/native/specs/NativeBuildSettings';
import { registerPhoneApp } from './src/registerPhoneApp';

const apiBaseUrl = `https://${NativeBuildSettings.getServerHost()}`;

registerPhoneApp(
  createNativeDependencies({
    apiBaseUrl,
    redirectUrl: `${apiBaseUrl}/auth/app`,
  }),
);
