/** The dev API runs on the same host as Metro, unless EXPO_PUBLIC_SERVER_URL names another server. */
export function getDevServerUrl(metroHostname: string): string {
  return process.env.EXPO_PUBLIC_SERVER_URL || `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT || 3000}`;
}
