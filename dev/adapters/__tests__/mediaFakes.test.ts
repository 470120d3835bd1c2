import { setImmediate } from 'node:timers/promises';

import { createNodeDevice } from '../createNodeDevice';

const BYTES = Uint8Array.of(1, 2, 3);
const PICKER_OPTIONS = { maxDurationMs: 1000 };

function launchDevice() {
  const device = createNodeDevice();
  return { device, ...device.createAdapters() };
}

async function launchWithRecording() {
  const { device, audioRecorder } = launchDevice();
  const recording = await audioRecorder.startRecording({
    onLevel: jest.fn(),
    onInterrupted: jest.fn(),
  });
  return { device, recording };
}

describe('files', () => {
  it('keeps private and temporary files after a kill', async () => {
    const { device, privateFiles, mediaPicker } = launchDevice();
    device.mediaPicker.setNextFiles([{ bytes: BYTES, mediaType: 'image/jpeg' }]);
    await privateFiles.writeFile('attachments/first/0', BYTES);
    await mediaPicker.pickMedia('library', PICKER_OPTIONS);

    device.kill();

    expect(await device.readStorage()).toEqual([
      ['private/attachments/first/0', BYTES],
      [expect.stringMatching(/^temporary\//), BYTES],
    ]);
  });

  it('counts a file as a durable write', async () => {
    const { device, privateFiles } = launchDevice();

    await privateFiles.writeFile('attachments/first/0', BYTES);

    expect(device.writeCount).toBe(1);
  });

  it('rejects a write while the disk is full', async () => {
    const { device, privateFiles } = launchDevice();

    device.faults.isDiskFull.set(true);

    await expect(privateFiles.writeFile('file', BYTES)).rejects.toThrow('disk is full');
  });

  it('deletes a directory but not a sibling with the same prefix', async () => {
    const { privateFiles } = launchDevice();
    await privateFiles.writeFile('attachments/1/0', BYTES);
    await privateFiles.writeFile('attachments/10/0', BYTES);

    await privateFiles.deleteDirectory('attachments/1');

    expect(await privateFiles.listDirectory('attachments')).toEqual(['10']);
  });
});

describe('picker', () => {
  it('keeps the app in the background until it is released', async () => {
    const { device, mediaPicker } = launchDevice();
    device.mediaPicker.movesAppToBackground.set(true);
    device.mediaPicker.isHeldOpen.set(true);
    const result = mediaPicker.pickMedia('library', PICKER_OPTIONS);
    await setImmediate();
    const visibilityWhileOpen = device.visibility.get();

    device.mediaPicker.isHeldOpen.set(false);
    await result;

    expect([visibilityWhileOpen, device.visibility.get()]).toEqual(['background', 'active']);
  });
});

describe('recorder', () => {
  it('releases the microphone on a kill', async () => {
    const { device } = await launchWithRecording();

    device.kill();

    expect(device.audioRecorder.isMicrophoneActive.get()).toBe(false);
  });

  it('releases the microphone when it stops on a full disk', async () => {
    const { device, recording } = await launchWithRecording();
    device.faults.isDiskFull.set(true);

    await recording.stop();

    expect(device.audioRecorder.isMicrophoneActive.get()).toBe(false);
  });
});
