import {
  requireChromium,
  requireGo,
  requirePostgres,
} from '../dev/launch/prerequisites';

requireGo();
if (process.argv.includes('--chromium')) {
  requireChromium();
}
requirePostgres();
