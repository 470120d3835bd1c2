const DEVELOPMENT_RELAY_PORT = 3000;

interface BuildSettings {
  /** The value of EXPO_PUBLIC_RELAY_URL. */
  configuredUrl: string | undefined;
  /** Metro's `host:port`. Only a development build has one. */
  metroHostUri: string | undefined;
  isDevelopmentBuild: boolean;
}

function parseOrigin(configuredUrl: string, allowedProtocols: string[]): string {
  const url = URL.canParse(configuredUrl) ? new URL(configuredUrl) : null;
  // Socket.IO would read a path as a namespace.
  if (!url || !allowedProtocols.includes(url.protocol) || url.pathname !== '/') {
    throw new Error(
      `EXPO_PUBLIC_RELAY_URL is "${configuredUrl}", expected a URL with protocol ` +
        `${allowedProtocols.join(' or ')} and no path, such as https://relay.example.com`,
    );
  }
  return url.origin;
}

/** Returns the relay's origin, or throws when the build has no valid one. */
export function resolveRelayUrl(settings: BuildSettings): string {
  const { configuredUrl = '', metroHostUri, isDevelopmentBuild } = settings;
  if (!isDevelopmentBuild) return parseOrigin(configuredUrl, ['https:']);
  if (configuredUrl || !metroHostUri) return parseOrigin(configuredUrl, ['https:', 'http:']);

  const { hostname } = new URL(`http://${metroHostUri}`);
  return `http://${hostname}:${DEVELOPMENT_RELAY_PORT}`;
}
