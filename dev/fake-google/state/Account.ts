import type { KeyLike } from 'jose';
import type { TestLogin } from '../../testLogins';
import { MINUTE_MS } from '../calendar';
import { Conditions } from './Conditions';
import type { Property } from './Property';
import { Quota } from './Quota';

/** A user's Google account, or a service account. */
export class Account {
  readonly conditions = new Conditions();
  readonly properties = new Map<string, Property>();
  readonly grantedScopes = new Set<string>();
  queryQuotas: Quota[] = [];
  /** Shared by the sites and sitemaps endpoints. */
  resourceQuotas: Quota[] = [];
  /** Whether per-second and per-minute quotas apply. */
  hasRateLimits = true;
  /** Present only on a service account; verifies its assertions. */
  publicKey?: KeyLike;

  constructor(
    readonly login: TestLogin,
    private readonly createProperties: () => Property[],
  ) {
    this.reset();
  }

  reset(): void {
    this.conditions.reset();
    this.queryQuotas = [new Quota(1200, MINUTE_MS)];
    this.resourceQuotas = [new Quota(20, 1000), new Quota(200, MINUTE_MS)];
    for (const property of this.createProperties()) {
      this.properties.set(property.site.spec.siteUrl, property);
    }
  }
}
