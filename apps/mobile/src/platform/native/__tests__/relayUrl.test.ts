import { resolveRelayUrl } from '../relayUrl';

describe('a release build', () => {
  const settings = { isDevelopmentBuild: false, metroHostUri: undefined };

  it.each([
    'https://relay.example.com',
    'https://relay.example.com/',
    ' HTTPS://Relay.Example.com ',
  ])('resolves %p to its origin', (configuredUrl) => {
    expect(resolveRelayUrl({ ...settings, configuredUrl })).toBe('https://relay.example.com');
  });

  it.each([
    undefined,
    '',
    'http://relay.example.com',
    'relay.example.com',
    'https://example.com/relay',
  ])('rejects %p with an error that names the variable', (configuredUrl) => {
    expect(() => resolveRelayUrl({ ...settings, configuredUrl })).toThrow('EXPO_PUBLIC_RELAY_URL');
  });
});

describe('a development build', () => {
  const settings = { isDevelopmentBuild: true, metroHostUri: '192.0.2.10:8081', configuredUrl: '' };

  it('defaults to port 3000 on the Metro host', () => {
    expect(resolveRelayUrl(settings)).toBe('http://192.0.2.10:3000');
  });

  it('keeps the brackets of an IPv6 Metro host', () => {
    expect(resolveRelayUrl({ ...settings, metroHostUri: '[::1]:8081' })).toBe('http://[::1]:3000');
  });

  it('prefers a configured http URL to the Metro host', () => {
    const configuredUrl = 'http://localhost:4000';

    expect(resolveRelayUrl({ ...settings, configuredUrl })).toBe(configuredUrl);
  });

  it('requires the variable when there is no Metro host', () => {
    expect(() => resolveRelayUrl({ ...settings, metroHostUri: undefined })).toThrow(
      'EXPO_PUBLIC_RELAY_URL',
    );
  });
});
