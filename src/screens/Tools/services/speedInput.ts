import { cleanUrlText, parsePageUrl } from '../../../services/pageUrl';
import { resolvePropertyUrl } from '../../../services/propertyUrl';

const MAX_URL_LENGTH = 2048;

type SpeedInput = { url: string } | { error: string };

/** Accepts any site's address, or a path in the property `siteUrl`. */
export function parseSpeedInput(text: string, siteUrl: string): SpeedInput {
  const url = cleanUrlText(text).startsWith('/')
    ? resolvePropertyUrl(text, siteUrl)
    : parsePageUrl(text);
  if (url === null) {
    return { error: 'Enter a web address, or a path such as /about' };
  }
  if (url.username !== '' || url.password !== '') {
    return { error: 'Enter an address without a user name or password' };
  }
  if (url.href.length > MAX_URL_LENGTH) {
    return { error: 'This address is longer than 2,048 characters' };
  }
  return { url: url.href };
}
