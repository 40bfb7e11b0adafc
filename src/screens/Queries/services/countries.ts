import { getAlpha3Codes, getName, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';

registerLocale(englishNames);

/** Google's own codes, and the countries whose ISO name is not the usual one. */
const COUNTRY_NAMES: Record<string, string> = {
  chn: 'China',
  gmb: 'Gambia',
  irn: 'Iran',
  lao: 'Laos',
  mda: 'Moldova',
  mkd: 'North Macedonia',
  pse: 'Palestine',
  rus: 'Russia',
  syr: 'Syria',
  twn: 'Taiwan',
  tza: 'Tanzania',
  usa: 'United States',
  xkk: 'Kosovo',
  zzz: 'Unknown region',
};

/** `code` is ISO 3166-1 alpha-3 in lower case. */
export function getCountryName(code: string): string {
  return COUNTRY_NAMES[code] ?? getName(code, 'en') ?? code.toUpperCase();
}

/** Finds the countries with a name or an alias, such as UK, that contains `text`. */
export function findCountryCodes(text: string): string[] {
  const substring = text.trim().toLowerCase();
  return Object.keys({ ...getAlpha3Codes(), ...COUNTRY_NAMES })
    .map(code => code.toLowerCase())
    .filter(code =>
      [
        getCountryName(code),
        ...(getName(code, 'en', { select: 'all' }) ?? []),
      ].some(name => name.toLowerCase().includes(substring)),
    );
}
