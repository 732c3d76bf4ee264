/**
 * Matches a request against a pattern such as `GET /bookings/:id`.
 *
 * @returns {Record<string, string> | undefined} The path parameters, if the request matches.
 */
export function matchRoute(pattern, method, path) {
  const expression = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = expression.exec(`${method.toUpperCase()} ${path}`);
  return match ? { ...match.groups } : undefined;
}
