import { randomInt } from 'node:crypto';
import {
  TEST_LOGIN_NAMES,
  TEST_LOGINS,
  type TestLogin,
  type TestLoginName,
} from '../../testLogins';
import type { LoggedRequest } from '../control/protocol';
import { getOrCreate } from '../getOrCreate';
import { IdTokenSigner } from '../oauth/IdTokenSigner';
import { TokenStore } from '../oauth/TokenStore';
import { AGENCY_PROPERTIES } from '../sites/agencySites';
import { BLOGGER_PROPERTIES } from '../sites/bloggerSites';
import { Site } from '../sites/Site';
import type { PropertySpec, SiteSpec } from '../sites/types';
import { Account } from './Account';
import { Conditions } from './Conditions';
import { Property } from './Property';

const MAX_LOGGED_REQUESTS = 100_000;

export const TEMPLATE_PROPERTIES: Record<TestLoginName, PropertySpec[]> = {
  blogger: BLOGGER_PROPERTIES,
  agency: AGENCY_PROPERTIES,
  empty: [],
};

/** Returns 21 random digits, so that ids do not repeat after a restart. */
export function createAccountId(): string {
  return `1${randomInt(1e9, 1e10)}${randomInt(1e9, 1e10)}`;
}

/** Everything that one running fake keeps in memory. */
export class FakeState {
  readonly accounts = new Map<string, Account>();
  readonly sites = new Map<SiteSpec, Site>();
  /** The accounts that requests without a token belong to, by URL prefix. */
  readonly urlClaims = new Map<string, Account>();
  readonly tokens = new TokenStore();
  readonly idTokenSigner = new IdTokenSigner();
  readonly conditions = new Conditions();
  requests: LoggedRequest[] = [];

  constructor(readonly seed: number, readonly defaultLatencyMs: number) {
    for (const name of TEST_LOGIN_NAMES) {
      this.addAccount(TEST_LOGINS[name], TEMPLATE_PROPERTIES[name]);
    }
  }

  addAccount(login: TestLogin, properties: PropertySpec[]): Account {
    const account = new Account(login, () =>
      properties.map(
        ({ site, permissionLevel }) =>
          new Property(this.getSite(site), permissionLevel),
      ),
    );
    this.accounts.set(login.id, account);
    return account;
  }

  findClaimant(url: string): Account | undefined {
    return [...this.urlClaims].find(([urlPrefix]) =>
      url.startsWith(urlPrefix),
    )?.[1];
  }

  /** Drops the older half of the log when it is full. */
  logRequest(entry: LoggedRequest): void {
    if (this.requests.length >= MAX_LOGGED_REQUESTS) {
      this.requests = this.requests.slice(MAX_LOGGED_REQUESTS / 2);
    }
    this.requests.push(entry);
  }

  private getSite(spec: SiteSpec): Site {
    return getOrCreate(this.sites, spec, () => new Site(spec, this.seed));
  }
}
