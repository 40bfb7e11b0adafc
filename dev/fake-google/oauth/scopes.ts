export const EMAIL_SCOPE = 'https://www.googleapis.com/auth/userinfo.email';
export const READ_SCOPE = 'https://www.googleapis.com/auth/webmasters.readonly';
export const WRITE_SCOPE = 'https://www.googleapis.com/auth/webmasters';

export function isSearchConsoleScope(scope: string): boolean {
  return scope === READ_SCOPE || scope === WRITE_SCOPE;
}

/** Splits a `scope` parameter and expands the aliases that Google expands. */
export function parseScopes(parameter: string): string[] {
  return parameter
    .split(' ')
    .filter(Boolean)
    .map(scope =>
      scope.replace(
        /^(email|profile)$/,
        'https://www.googleapis.com/auth/userinfo.$1',
      ),
    );
}
