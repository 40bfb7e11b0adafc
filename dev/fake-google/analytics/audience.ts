import type { Random } from '../random';

interface Audience {
  country: string;
  device: string;
  share: number;
}

const COUNTRY_SHARES = {
  usa: 0.44,
  gbr: 0.14,
  can: 0.11,
  deu: 0.08,
  aus: 0.06,
  ind: 0.04,
  nld: 0.03,
  fra: 0.025,
  nzl: 0.02,
  swe: 0.02,
  jpn: 0.015,
  bra: 0.01,
  xkk: 0.005,
  zzz: 0.005,
};
const DEVICE_SHARES = { MOBILE: 0.62, DESKTOP: 0.33, TABLET: 0.05 };

const AUDIENCES: Audience[] = Object.entries(COUNTRY_SHARES).flatMap(
  ([country, countryShare]) =>
    Object.entries(DEVICE_SHARES).map(([device, deviceShare]) => ({
      country,
      device,
      share: countryShare * deviceShare,
    })),
);

/**
 * Splits traffic among at most `sampleCount` audiences by systematic sampling,
 * so that small queries need few series. The returned shares add up to 1.
 */
export function sampleAudiences(
  random: Random,
  sampleCount: number,
): Audience[] {
  const samples: Audience[] = [];
  let cursor = random();
  for (const { country, device, share } of AUDIENCES) {
    cursor += share * sampleCount;
    const hitCount = Math.floor(cursor);
    if (hitCount > 0) {
      samples.push({ country, device, share: hitCount / sampleCount });
      cursor -= hitCount;
    }
  }
  return samples;
}
