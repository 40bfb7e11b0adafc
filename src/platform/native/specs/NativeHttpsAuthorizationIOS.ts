import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type HttpsAuthorizationResult = {
  /** `redirectUrl` with the query that the server added. */
  callbackUrl: string;
  requestState: string;
  codeVerifier: string;
};

export interface Spec extends TurboModule {
  /** Resolves to no value when the user closes the browser. */
  requestAuthorization(
    authorizationEndpoint: string,
    redirectUrl: string,
    scopes: string[],
    loginHint: string | null,
  ): Promise<HttpsAuthorizationResult | null>;
}

export default TurboModuleRegistry.get<Spec>('HttpsAuthorizationIOS');
