import type { AppService, Conversation } from '@/services';

import { createScriptedMicrophone, type FakeDevice, type MediaFile } from '../adapters';
import type { SampleName } from '../samples/sampleFiles';

/** The loudness of each 100 ms of the voice sample. */
const VOICE_LEVELS = [
  0, 0.32, 0.76, 0.77, 0.73, 0, 0.18, 0.74, 0.73, 0.71, 0.72, 0.4, 0.73, 0.77, 0.75, 0.77, 0.47,
  0.58, 0.7, 0.7, 0.77, 0.74, 0.75, 0.75, 0.74, 0.76, 0.68, 0.58, 0.73, 0.75, 0.7, 0.77, 0.79, 0.76,
  0.73, 0.72, 0.02, 0, 0.75, 0.75, 0.57, 0.76, 0.79, 0.76, 0.71, 0.77, 0.83, 0.8, 0.75, 0.76, 0.72,
  0.73, 0.78, 0.15, 0.56, 0.75, 0.77, 0.77, 0.47, 0.69, 0.76, 0.76, 0.74, 0.77, 0.75, 0.62, 0, 0.7,
  0.79, 0.75, 0.76, 0.33, 0.75, 0.71, 0.77, 0.74, 0.72, 0.43, 0, 0,
];

export interface PairedClient {
  device: FakeDevice;
  app: AppService;
  conversation: Conversation;
}

export type ScriptedContent = { text: string } | { media: SampleName; caption?: string };

export type SampleReader = (name: SampleName) => MediaFile | Promise<MediaFile>;

/** Resolves once `content` is queued. */
export async function sendContent(
  client: PairedClient,
  content: ScriptedContent,
  readSample: SampleReader,
): Promise<void> {
  if ('text' in content) await client.conversation.sender.sendText(content.text);
  else if (content.media === 'voice') await sendVoiceNote(client, await readSample('voice'));
  else await sendPickedFile(client, await readSample(content.media), content.caption);
}

async function sendPickedFile(
  { app, conversation, device }: PairedClient,
  file: MediaFile,
  caption = '',
) {
  device.mediaPicker.setNextFiles([file]);
  await app.mediaSelection.pickMedia('library');
  app.mediaSelection.setCaption(caption);
  await conversation.mediaSender.sendSelection(new AbortController().signal);
  const [unsentItem] = app.mediaSelection.state.get().items;
  if (unsentItem) throw new Error(`cannot send ${file.mediaType}: ${unsentItem.error?.cause}`);
}

async function sendVoiceNote({ conversation, device }: PairedClient, file: MediaFile) {
  device.audioRecorder.microphone = createScriptedMicrophone(file);
  await conversation.voiceRecorder.startRecording();
  device.audioRecorder.emitLevels(VOICE_LEVELS);
  await conversation.voiceRecorder.sendRecording();
}
