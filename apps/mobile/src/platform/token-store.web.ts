const TOKEN_KEY = 'session-token';

export function readToken(): string | null {
  return localStorage.getItem(TOKEN_KEY);
}

export function saveToken(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
}

export function deleteToken(): void {
  localStorage.removeItem(TOKEN_KEY);
}
