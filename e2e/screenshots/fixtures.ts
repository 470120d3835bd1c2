import { createPageCodec } from '../support/createPageCodec';
import type { PhoneOptions } from '../support/DevicePagePool';
import { test as baseTest, expect } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createDemoSnapshot, type DemoSnapshot } from './createDemoSnapshot';

export { expect };

interface TestFixtures {
  /** Returns two phones in Chat with the demo conversation. It resets the relay, so call it first. */
  createDemoPhones: (options?: PhoneOptions) => Promise<{ theo: Phone; mira: Phone }>;
}

export const test = baseTest.extend<TestFixtures, { demoSnapshot: DemoSnapshot }>({
  demoSnapshot: [
    async ({ relay, pagePool }, provide) => {
      const codec = createPageCodec(await pagePool.getIdlePage({}));
      await provide(await createDemoSnapshot(relay, codec));
    },
    { scope: 'worker' },
  ],

  createDemoPhones: async ({ demoSnapshot, createPhone }, provide) => {
    async function createDemoPhone(name: 'theo' | 'mira', options?: PhoneOptions) {
      const phone = await createPhone(name, { ...options, storage: demoSnapshot.storage[name] });
      await phone.setClockSkew(demoSnapshot.now - Date.now());
      await expect(phone.getField('Message')).toBeVisible();
      return phone;
    }

    await provide(async (options) => {
      await demoSnapshot.restoreRelay();
      const [theo, mira] = await Promise.all([
        createDemoPhone('theo', options),
        createDemoPhone('mira', options),
      ]);
      return { theo, mira };
    });
  },
});
