/** The server that serves the web build is its API. */
export function apiAddress(): string {
  return '';
}
