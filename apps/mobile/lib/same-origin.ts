/** Compares scheme, host and port exactly: `https://a.example.evil.test` is not `a.example`. */
export function isSameOrigin(address: string, trusted: string): boolean {
  try {
    return new URL(address).origin === new URL(trusted).origin;
  } catch {
    return false;
  }
}
