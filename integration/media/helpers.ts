import { isEqual } from 'es-toolkit';

import { isMediaMessage, type MediaMessage, type Message, type StoredFile } from '@/services';

import { GRANTED_PERMISSIONS, type MediaFile } from '../../dev/adapters';
import { METERING_INTERVAL_MS } from '../../dev/adapters/media/mediaBackend';
import {
  createPairedClients,
  readDeviceId,
  readMessageColumn,
  waitForOutgoingStatus,
  waitUntil,
  type Relay,
  type TestClient,
} from '../support';
import { computeDigest, createPhoto } from './sampleFiles';

/** A stalled transfer has copied this many chunks. */
export const STALL_CHUNK_INDEX = 2;

export async function createMediaClients(relay: Relay) {
  const { initiator: sender, joiner: recipient } = await createPairedClients(relay);
  sender.device.permissions.statuses.set(GRANTED_PERMISSIONS);
  return { sender, recipient };
}

/** The relay holds the first STALL_CHUNK_INDEX chunks of `photo`. */
export async function createStalledUpload(relay: Relay) {
  const { sender, recipient } = await createMediaClients(relay);
  const photo = createPhoto();
  sender.proxy.chunks.stallFrom(STALL_CHUNK_INDEX);
  await sendFiles(sender, [photo]);
  await waitUntil(async () => (await countRelayChunks(relay, recipient)) === STALL_CHUNK_INDEX);
  const { id: messageId } = await loadFirstMediaMessage(sender);
  return { sender, recipient, photo, messageId };
}

/** The recipient holds the first STALL_CHUNK_INDEX chunks of `photo`. */
export async function createStalledDownload(relay: Relay) {
  const { sender, recipient } = await createMediaClients(relay);
  const photo = createPhoto();
  recipient.proxy.chunks.stallFrom(STALL_CHUNK_INDEX);
  await sendFiles(sender, [photo]);
  await waitForOutgoingStatus(sender, 'sent');
  await waitUntil(async () => (await listPrivateFiles(recipient)).length === STALL_CHUNK_INDEX);
  const { id: messageId } = await loadFirstMediaMessage(sender);
  return { sender, recipient, photo, messageId };
}

export async function pickFiles(client: TestClient, files: MediaFile[]): Promise<void> {
  client.device.mediaPicker.setNextFiles(files);
  await client.app.mediaSelection.pickMedia('library');
}

/** Opens the picker, and returns the function that closes it with `files` as its result. */
export async function openPicker(client: TestClient, files: MediaFile[]) {
  const { mediaPicker } = client.device;
  mediaPicker.isHeldOpen.set(true);
  const pendingPick = pickFiles(client, files);
  await waitUntil(() => mediaPicker.openedSources.length > 0);
  return async () => {
    mediaPicker.isHeldOpen.set(false);
    await pendingPick;
  };
}

export function sendSelection(client: TestClient): Promise<void> {
  return client.conversation.mediaSender.sendSelection(new AbortController().signal);
}

export async function sendFiles(
  client: TestClient,
  files: MediaFile[],
  caption = '',
): Promise<void> {
  await pickFiles(client, files);
  client.app.mediaSelection.setCaption(caption);
  await sendSelection(client);
}

export async function deliverFiles(
  client: TestClient,
  files: MediaFile[],
  caption = '',
): Promise<void> {
  await sendFiles(client, files, caption);
  await waitForOutgoingStatus(client, 'delivered');
}

/** Leaves the recording running. */
export async function recordVoice(client: TestClient, durationMs: number): Promise<void> {
  await client.conversation.voiceRecorder.startRecording();
  client.device.audioRecorder.emitLevels(
    Array<number>(durationMs / METERING_INTERVAL_MS).fill(0.5),
  );
}

export function getSelection(client: TestClient) {
  return client.app.mediaSelection.state.get();
}

export async function loadTimelineMessages({ conversation }: TestClient): Promise<Message[]> {
  await conversation.timeline.open();
  return conversation.timeline.state.get().messages;
}

export async function loadFirstMediaMessage(client: TestClient): Promise<MediaMessage> {
  const message = (await loadTimelineMessages(client)).find(isMediaMessage);
  if (!message) throw new Error('timeline has no media message');
  return message;
}

export async function waitForMessageStatus(
  client: TestClient,
  status: Message['status'],
): Promise<void> {
  await waitUntil(() => readMessageColumn(client, 'status').includes(status));
}

/** Opens `file` as the viewer does, reads the plaintext and closes it. */
export async function readPlaintext(client: TestClient, file: StoredFile): Promise<Buffer> {
  const viewer = new AbortController();
  const uri = await client.conversation.mediaReader.openFile(file, viewer.signal);
  const bytes = Buffer.from(await client.device.temporaryFiles.readFile(uri));
  viewer.abort();
  return bytes;
}

export async function expectReceivedFile(client: TestClient, { bytes }: MediaFile): Promise<void> {
  const plaintext = await readPlaintext(client, await loadFirstMediaMessage(client));
  expect(computeDigest(plaintext)).toBe(computeDigest(bytes));
}

export function listPrivateFiles(client: TestClient): Promise<string[]> {
  return client.device.privateFiles.listPaths();
}

export function listTemporaryFiles(client: TestClient): Promise<string[]> {
  return client.device.temporaryFiles.listUris();
}

/** Fails with the last result of `readValue` unless it comes to equal `expected`. */
export async function expectPolledValue<Value>(
  readValue: () => Promise<Value>,
  expected: Value,
): Promise<void> {
  await Promise.allSettled([waitUntil(async () => isEqual(await readValue(), expected))]);
  expect(await readValue()).toEqual(expected);
}

export async function countRelayChunks(relay: Relay, recipient: TestClient): Promise<number> {
  const sql = 'SELECT 1 FROM attachment_chunks WHERE recipient_device_id = $1';
  return (await relay.queryDatabase(sql, [await readDeviceId(recipient)])).length;
}
