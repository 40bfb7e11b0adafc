import { randomUUID } from 'node:crypto';
import {
  exportJWK,
  generateKeyPair,
  SignJWT,
  type GenerateKeyPairResult,
  type JSONWebKeySet,
} from 'jose';
import { EMAIL_SCOPE } from './scopes';
import type { Grant } from './TokenStore';

export const SIGNING_ALGORITHM = 'RS256';

/** Signs ID tokens with a key that is generated on first use. */
export class IdTokenSigner {
  private readonly keyId = randomUUID();
  private keyPair?: Promise<GenerateKeyPairResult>;

  async getKeySet(): Promise<JSONWebKeySet> {
    const key = await exportJWK((await this.getKeyPair()).publicKey);
    return {
      keys: [{ ...key, kid: this.keyId, alg: SIGNING_ALGORITHM, use: 'sig' }],
    };
  }

  async signIdToken(
    { account, clientId, scopes }: Grant,
    nonce?: string,
  ): Promise<string> {
    const { id, email } = account.login;
    return new SignJWT({
      azp: clientId,
      nonce,
      ...(scopes.includes(EMAIL_SCOPE) && { email, email_verified: true }),
    })
      .setProtectedHeader({
        alg: SIGNING_ALGORITHM,
        kid: this.keyId,
        typ: 'JWT',
      })
      .setIssuer('https://accounts.google.com')
      .setAudience(clientId)
      .setSubject(id)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign((await this.getKeyPair()).privateKey);
  }

  private getKeyPair(): Promise<GenerateKeyPairResult> {
    this.keyPair ??= generateKeyPair(SIGNING_ALGORITHM);
    return this.keyPair;
  }
}
