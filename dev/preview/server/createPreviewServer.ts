import path from 'node:path';
import express, { type Express } from 'express';
import type { ServiceUrls } from '../../serviceUrls';

export const METRO_CONFIG_PATH = path.join(__dirname, '../metro.config.js');
export const ENTRY_PATH = 'dev/preview/index.tsx';

const INTER = '@expo-google-fonts/inter';
const FONT_MODULES = {
  'Inter-Regular': `${INTER}/400Regular/Inter_400Regular.ttf`,
  'Inter-Medium': `${INTER}/500Medium/Inter_500Medium.ttf`,
  'Inter-SemiBold': `${INTER}/600SemiBold/Inter_600SemiBold.ttf`,
  'Inter-Bold': `${INTER}/700Bold/Inter_700Bold.ttf`,
  MaterialDesignIcons:
    '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
};

/** Serves the page, fonts and settings. The caller adds /bundle.js. */
export function createPreviewServer(urls: ServiceUrls): Express {
  const server = express();

  // The API's CORS rule and the sign-in redirect accept only previewUrl.
  server.use((request, response, next) => {
    if (request.host === new URL(urls.previewUrl).host) {
      next();
    } else {
      response.redirect(urls.previewUrl + request.originalUrl);
    }
  });
  server.use(express.static(path.join(__dirname, '../public')));
  server.get('/service-urls.json', (_request, response) => {
    response.json(urls);
  });
  server.get('/auth-redirect', (_request, response) => {
    response.send('<title>Returning to Rankline</title>');
  });
  for (const [family, moduleName] of Object.entries(FONT_MODULES)) {
    server.get(`/fonts/${family}.ttf`, (_request, response) => {
      response.sendFile(moduleName, { root: 'node_modules' });
    });
  }
  return server;
}
