import { z } from 'zod';
import { TEST_LOGIN_NAMES, type TestLogin } from '../../testLogins';

export const CLIENT_ID = 'rankline-dev';
/** Holds the ids of the accounts that the consent page offers, joined by `.`. */
export const ACCOUNTS_COOKIE = 'fake_google_accounts';

const ENDPOINTS = [
  'token',
  'refresh',
  'revoke',
  'tokeninfo',
  'userinfo',
  'jwks',
  'sites',
  'searchAnalytics',
  'sitemaps',
  'sitemapSubmit',
  'sitemapDelete',
  'sitemapFile',
  'inspect',
  'pageSpeed',
] as const;

const FAULTS = [
  'hang',
  'cutReply',
  'connectionReset',
  'invalidCredentials',
  'insufficientScope',
  'forbidden',
  'loadQuota',
  'qpsQuota',
  'serviceDisabled',
  'rateLimit',
  'inspectionQuota',
  'inspectionForbidden',
  'invalidParameter',
  'siteNotFound',
  'sitemapNotFound',
  'internalError',
  'badGateway',
  'unavailable',
  'failedDocumentRequest',
  'noFirstPaint',
  'lighthouseCrash',
  'unableToProcess',
  'runtimeError',
  'invalidApiKey',
  'invalidGrant',
  'invalidClient',
  'invalidToken',
] as const;

export type Endpoint = (typeof ENDPOINTS)[number];
export type Fault = (typeof FAULTS)[number];

const permissionLevelSchema = z.enum([
  'siteOwner',
  'siteFullUser',
  'siteRestrictedUser',
  'siteUnverifiedUser',
]);

const customSiteSchema = z.object({
  siteUrl: z.string().regex(/^(sc-domain:.+|https?:\/\/.+\/)$/),
  queryCount: z.int().min(0).max(1_000_000),
  seed: z.int().optional(),
  dailyClicks: z.number().min(0).optional(),
  permissionLevel: permissionLevelSchema.optional(),
  /** URLs per file of `sitemap.xml`, which is an index if there are several. */
  sitemapUrlCounts: z.array(z.int().min(0)).optional(),
});

export type PermissionLevel = z.infer<typeof permissionLevelSchema>;
export type CustomSite = z.infer<typeof customSiteSchema>;

const endpoint = z.enum(ENDPOINTS);
/** Without `accountId`, a command applies to the requests of every account. */
const scope = z.object({ accountId: z.string().optional() });
const account = z.object({ accountId: z.string() });
const property = account.extend({ siteUrl: z.string() });
const grant = account.extend({
  access: z.enum(['none', 'read', 'write']).default('read'),
});

/** The JSON body of each `POST /control/<command>`. */
export const COMMAND_SCHEMAS = {
  createAccount: z.object({
    template: z.enum(TEST_LOGIN_NAMES),
    email: z.email().optional(),
    sites: z.array(customSiteSchema).default([]),
    hasRateLimits: z.boolean().default(true),
  }),
  createServiceAccountKey: z.object({}),
  reset: scope,
  setLatency: scope.extend({
    latencyMs: z.number().min(0),
    endpoint: endpoint.optional(),
  }),
  setFault: scope.extend({
    endpoint,
    fault: z.enum(FAULTS),
    count: z.int().min(1).optional(),
    skipCount: z.int().min(0).default(0),
  }),
  clearFaults: scope,
  getRequests: scope.extend({ endpoint: endpoint.optional() }),
  clearRequests: scope,
  claimUrl: account.extend({ urlPrefix: z.url() }),
  issueAuthorizationCode: grant,
  issueTokens: grant.extend({ clientId: z.string().default(CLIENT_ID) }),
  revokeTokens: account,
  scaleLatestClicks: property.extend({ factor: z.number().min(0) }),
  moveQueryToFirstPosition: property.extend({ query: z.string() }),
  setPermissionLevel: property.extend({
    permissionLevel: permissionLevelSchema,
  }),
  addServiceAccount: property.extend({ email: z.string() }),
  setRemainingInspections: property.extend({ count: z.int().min(0).max(2000) }),
  getIndexTruth: property.extend({ sitemapUrl: z.url() }),
};

export type Command = keyof typeof COMMAND_SCHEMAS;
export type CommandInput<Name extends Command> = z.input<
  (typeof COMMAND_SCHEMAS)[Name]
>;

/** Each body after validation, with its defaults applied. */
export type ParsedCommands = {
  [Name in Command]: z.output<(typeof COMMAND_SCHEMAS)[Name]>;
};

export interface LoggedRequest {
  endpoint: Endpoint;
  accountId?: string;
  /** True if a service account read a property of `accountId`. */
  isServiceAccount: boolean;
  siteUrl?: string;
  /** The sitemap, inspected page or tested page. */
  targetUrl?: string;
  /** The JSON body. Form bodies hold credentials and are not logged. */
  body?: unknown;
  receivedAt: number;
  /** Null until a reply is sent. */
  status: number | null;
  /** The size of the reply's body on the wire. */
  bytesSent: number;
  isGzipped: boolean;
}

export interface IndexTruth {
  urlCount: number;
  indexedCount: number;
  notIndexedCount: number;
  pages: {
    url: string;
    isIndexed: boolean;
    hasImpressions: boolean;
    coverageState: string;
  }[];
}

interface CommandResults {
  createAccount: TestLogin;
  /** The content of a Google service account key file. */
  createServiceAccountKey: {
    type: 'service_account';
    client_email: string;
    private_key: string;
    token_uri: string;
  };
  getRequests: LoggedRequest[];
  issueAuthorizationCode: { code: string; codeVerifier: string };
  issueTokens: { accessToken: string; refreshToken: string };
  scaleLatestClicks: { date: string; clicks: number; trailingAverage: number };
  getIndexTruth: IndexTruth;
}

export type CommandResult<Name extends Command> =
  Name extends keyof CommandResults ? CommandResults[Name] : void;
