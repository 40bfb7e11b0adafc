import { createHash, randomBytes } from 'node:crypto';
import { MINUTE_MS } from '../calendar';
import type { Account } from '../state/Account';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 3599;

export interface Grant {
  account: Account;
  clientId: string;
  scopes: string[];
}

export interface CodeGrant extends Grant {
  hasRefreshToken: boolean;
  /** Absent for a code from the control API, which suits any redirect URI. */
  redirectUri?: string;
  codeChallenge?: string;
  codeChallengeMethod: 'S256' | 'plain';
  nonce?: string;
}

export function createSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function createCodeChallenge(codeVerifier: string): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}

/** Opaque credentials of one kind, each standing for a grant. */
class CredentialTable<Value extends Grant> {
  private readonly grants = new Map<string, Value & { expiresAt: number }>();

  constructor(
    private readonly prefix: string,
    private readonly lifetimeMs: number,
  ) {}

  issue(grant: Value): string {
    const credential = this.prefix + createSecret();
    this.grants.set(credential, {
      ...grant,
      expiresAt: Date.now() + this.lifetimeMs,
    });
    return credential;
  }

  findValidGrant(
    credential: string,
  ): (Value & { expiresAt: number }) | undefined {
    const grant = this.grants.get(credential);
    return grant && grant.expiresAt > Date.now() ? grant : undefined;
  }

  /** Also finds the account of an expired credential, for the request log. */
  findAccount(credential: string): Account | undefined {
    return this.grants.get(credential)?.account;
  }

  expireAll(account: Account): void {
    for (const grant of this.grants.values()) {
      if (grant.account === account) {
        grant.expiresAt = 0;
      }
    }
  }
}

export class TokenStore {
  readonly codes = new CredentialTable<CodeGrant>('4/fake-', 10 * MINUTE_MS);
  readonly accessTokens = new CredentialTable<Grant>(
    'ya29.fake-',
    ACCESS_TOKEN_LIFETIME_SECONDS * 1000,
  );
  readonly refreshTokens = new CredentialTable<Grant>('1//fake-', Infinity);

  /** Ends the account's whole grant, on every device. */
  revokeGrant(account: Account): void {
    this.accessTokens.expireAll(account);
    this.refreshTokens.expireAll(account);
    account.grantedScopes.clear();
  }
}
