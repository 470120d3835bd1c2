jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));

it('provides crypto.getRandomValues on an engine without Web Crypto', async () => {
  Reflect.deleteProperty(globalThis, 'crypto');

  await import('../installRandomValues');

  expect(globalThis.crypto.getRandomValues(new Uint8Array(2))).toEqual(Uint8Array.of(7, 7));
});
