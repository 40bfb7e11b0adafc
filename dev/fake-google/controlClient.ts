import { TEST_LOGINS, type TestLogin, type TestLoginName } from '../testLogins';
import {
  ACCOUNTS_COOKIE,
  type Command,
  type CommandInput,
  type CommandResult,
  type Endpoint,
  type Fault,
  type PermissionLevel,
} from './control/protocol';

type Result<Name extends Command> = Promise<CommandResult<Name>>;
type Options<Name extends Command> = Omit<
  CommandInput<Name>,
  'accountId' | 'template' | 'endpoint' | 'fault'
>;

/** A cookie in the form that Playwright's `context.addCookies` takes. */
interface BrowserCookie {
  name: string;
  value: string;
  domain: string;
  path: string;
  sameSite: 'None';
  secure: true;
}

async function sendCommand<Name extends Command>(
  baseUrl: string,
  command: Name,
  input: CommandInput<Name>,
): Result<Name> {
  const response = await fetch(new URL(`/control/${command}`, baseUrl).href, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(input),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`Fake Google command ${command} failed: ${text}`);
  }
  return JSON.parse(text).result;
}

/** Latency, faults and the request log of one account, or of all accounts. */
class TrafficControl {
  constructor(
    protected readonly baseUrl: string,
    private readonly accountId?: string,
  ) {}

  /** Sets the reply time of `endpoint`, or of every endpoint without its own. */
  setLatency(latencyMs: number, endpoint?: Endpoint): Promise<void> {
    return sendCommand(this.baseUrl, 'setLatency', {
      accountId: this.accountId,
      latencyMs,
      endpoint,
    });
  }

  /** Lets `skipCount` calls pass, then fails `count` calls, or all until cleared. */
  setFault(
    endpoint: Endpoint,
    fault: Fault,
    options: Options<'setFault'> = {},
  ): Promise<void> {
    return sendCommand(this.baseUrl, 'setFault', {
      accountId: this.accountId,
      endpoint,
      fault,
      ...options,
    });
  }

  /** Also closes the connections that a `hang` fault holds open. */
  clearFaults(): Promise<void> {
    return sendCommand(this.baseUrl, 'clearFaults', {
      accountId: this.accountId,
    });
  }

  getRequests(endpoint?: Endpoint): Result<'getRequests'> {
    return sendCommand(this.baseUrl, 'getRequests', {
      accountId: this.accountId,
      endpoint,
    });
  }

  clearRequests(): Promise<void> {
    return sendCommand(this.baseUrl, 'clearRequests', {
      accountId: this.accountId,
    });
  }

  /** Restores latency, faults, log, quotas, sitemaps and data. Tokens stay valid. */
  reset(): Promise<void> {
    return sendCommand(this.baseUrl, 'reset', { accountId: this.accountId });
  }
}

export class AccountControl extends TrafficControl {
  readonly id: string;
  readonly email: string;

  constructor(baseUrl: string, login: TestLogin) {
    super(baseUrl, login.id);
    this.id = login.id;
    this.email = login.email;
  }

  /**
   * Attributes PageSpeed runs and sitemap downloads under `urlPrefix` to this
   * account. They carry no token, so its faults and log miss them otherwise.
   */
  claimUrl(urlPrefix: string): Promise<void> {
    return sendCommand(this.baseUrl, 'claimUrl', {
      accountId: this.id,
      urlPrefix,
    });
  }

  /** Returns the body for the Rankline server's `POST /auth/exchange`. */
  issueAuthorizationCode(
    options: Options<'issueAuthorizationCode'> = {},
  ): Result<'issueAuthorizationCode'> {
    return sendCommand(this.baseUrl, 'issueAuthorizationCode', {
      accountId: this.id,
      ...options,
    });
  }

  issueTokens(options: Options<'issueTokens'> = {}): Result<'issueTokens'> {
    return sendCommand(this.baseUrl, 'issueTokens', {
      accountId: this.id,
      ...options,
    });
  }

  /** Ends the whole grant: calls get 401 and a refresh gets `invalid_grant`. */
  revokeTokens(): Promise<void> {
    return sendCommand(this.baseUrl, 'revokeTokens', { accountId: this.id });
  }

  /**
   * Sets the latest final day's web clicks to `factor` times the mean of the
   * seven days before it: 0.6 is a 40% fall on any weekday.
   */
  scaleLatestClicks(
    siteUrl: string,
    factor: number,
  ): Result<'scaleLatestClicks'> {
    return sendCommand(this.baseUrl, 'scaleLatestClicks', {
      accountId: this.id,
      siteUrl,
      factor,
    });
  }

  /** Gives `query` position 1 from the latest final day on. */
  moveQueryToFirstPosition(siteUrl: string, query: string): Promise<void> {
    return sendCommand(this.baseUrl, 'moveQueryToFirstPosition', {
      accountId: this.id,
      siteUrl,
      query,
    });
  }

  setPermissionLevel(
    siteUrl: string,
    permissionLevel: PermissionLevel,
  ): Promise<void> {
    return sendCommand(this.baseUrl, 'setPermissionLevel', {
      accountId: this.id,
      siteUrl,
      permissionLevel,
    });
  }

  /** Adds the service account `email` to the property as a Restricted user. */
  addServiceAccount(siteUrl: string, email: string): Promise<void> {
    return sendCommand(this.baseUrl, 'addServiceAccount', {
      accountId: this.id,
      siteUrl,
      email,
    });
  }

  /** Leaves `count` of the property's 2,000 inspections per 24 hours. */
  setRemainingInspections(siteUrl: string, count: number): Promise<void> {
    return sendCommand(this.baseUrl, 'setRemainingInspections', {
      accountId: this.id,
      siteUrl,
      count,
    });
  }

  /** Returns what inspecting every page of the sitemap would find. */
  getIndexTruth(siteUrl: string, sitemapUrl: string): Result<'getIndexTruth'> {
    return sendCommand(this.baseUrl, 'getIndexTruth', {
      accountId: this.id,
      siteUrl,
      sitemapUrl,
    });
  }
}

/** The client of the control API of the fake Google at `baseUrl`. */
export class FakeGoogleControl extends TrafficControl {
  /** Creates an isolated account with the email and sites of `template`. */
  async createAccount(
    template: TestLoginName,
    options: Options<'createAccount'> = {},
  ): Promise<AccountControl> {
    const login = await sendCommand(this.baseUrl, 'createAccount', {
      template,
      ...options,
    });
    return new AccountControl(this.baseUrl, login);
  }

  getDefaultAccount(name: TestLoginName): AccountControl {
    return new AccountControl(this.baseUrl, TEST_LOGINS[name]);
  }

  createServiceAccountKey(): Result<'createServiceAccountKey'> {
    return sendCommand(this.baseUrl, 'createServiceAccountKey', {});
  }

  /** Returns the cookie that makes the consent page offer only `accounts`. */
  getConsentCookie(accounts: AccountControl[]): BrowserCookie {
    return {
      name: ACCOUNTS_COOKIE,
      value: accounts.map(account => account.id).join('.'),
      domain: new URL(this.baseUrl).hostname,
      path: '/o/oauth2',
      sameSite: 'None',
      secure: true,
    };
  }
}
