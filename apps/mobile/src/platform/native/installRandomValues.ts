import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto. Every key, nonce and identifier is drawn from this global, which
// expo-crypto backs with SecRandomCopyBytes on iOS and SecureRandom on Android.
Object.assign(globalThis, { crypto: { getRandomValues } });
