import { z } from 'zod';

export const serviceUrlsSchema = z.object({
  previewUrl: z.url(),
  apiBaseUrl: z.url(),
  fakeGoogleUrl: z.url(),
});

/** The origins of one running set of development services. */
export type ServiceUrls = z.infer<typeof serviceUrlsSchema>;

/** Reads the SERVICE_URLS variable, which the launching process sets. */
export function readServiceUrls(): ServiceUrls {
  return serviceUrlsSchema.parse(JSON.parse(process.env.SERVICE_URLS ?? '{}'));
}
