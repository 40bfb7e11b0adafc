export interface AuthorizationRequest {
  scopes: string[];
  /** The email address of the account that Google should preselect. */
  loginHint?: string;
}

export interface AuthorizationCode {
  code: string;
  codeVerifier: string;
}

export interface SystemBrowser {
  /**
   * Opens the server's /auth/authorize with PKCE. Resolves to null when the
   * user declines or closes the browser.
   */
  requestAuthorization(
    request: AuthorizationRequest,
  ): Promise<AuthorizationCode | null>;
  openUrl(url: string): Promise<void>;
}
