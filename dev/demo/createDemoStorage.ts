import {
  GRANTED_PERMISSIONS,
  type FakeDevice,
  type MediaCodec,
  type StorageEntry,
} from '../adapters';
import { pairDevices } from './pairDevices';
import { runStep } from './runStep';
import { scheduleSteps, type DemoTime } from './scheduleSteps';
import type { SampleReader } from './sendContent';

interface DemoOptions extends DemoTime {
  relayUrl: string;
  createDevice: () => FakeDevice;
  codec: MediaCodec;
  readSample: SampleReader;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type DemoStorage = Record<'theo' | 'mira', StorageEntry[]>;

/** Plays the demo script through the real services and relay, and returns both phones' storage. */
export async function createDemoStorage(options: DemoOptions): Promise<DemoStorage> {
  const { relayUrl, createDevice, codec, readSample, onProgress } = options;
  const steps = scheduleSteps(options);
  const devices = [createDevice(), createDevice()] as const;
  for (const device of devices) {
    device.permissions.statuses.set(GRANTED_PERMISSIONS);
    device.mediaProcessor.codec = codec;
  }

  function setClocks(timestamp: number) {
    for (const device of devices) device.clock.setSkew(timestamp - Date.now());
  }

  try {
    setClocks(Math.min(...steps.map(({ sentAt }) => sentAt)));
    const [theo, mira] = await pairDevices(...devices, relayUrl);
    await theo.conversation.settings.setNickname('Mira');
    await mira.conversation.settings.setNickname('Theo');
    await theo.conversation.timeline.open();
    await mira.conversation.timeline.open();

    for (const [index, step] of steps.entries()) {
      const [sender, recipient] = step.sender === 'Theo' ? [theo, mira] : [mira, theo];
      setClocks(step.sentAt);
      await runStep(step, { sender, recipient, readSample });
      onProgress?.((index + 1) / steps.length);
    }
    return { theo: await theo.device.readStorage(), mira: await mira.device.readStorage() };
  } finally {
    for (const device of devices) device.kill();
  }
}
