import { createScriptedMicrophone } from '../../dev/adapters';
import type { TestClient } from '../../integration/support';
import { readSample, type SampleName } from './samples';

/** The loudness of each 100 ms of the voice sample. */
const VOICE_LEVELS = [
  0, 0.32, 0.76, 0.77, 0.73, 0, 0.18, 0.74, 0.73, 0.71, 0.72, 0.4, 0.73, 0.77, 0.75, 0.77, 0.47,
  0.58, 0.7, 0.7, 0.77, 0.74, 0.75, 0.75, 0.74, 0.76, 0.68, 0.58, 0.73, 0.75, 0.7, 0.77, 0.79, 0.76,
  0.73, 0.72, 0.02, 0, 0.75, 0.75, 0.57, 0.76, 0.79, 0.76, 0.71, 0.77, 0.83, 0.8, 0.75, 0.76, 0.72,
  0.73, 0.78, 0.15, 0.56, 0.75, 0.77, 0.77, 0.47, 0.69, 0.76, 0.76, 0.74, 0.77, 0.75, 0.62, 0, 0.7,
  0.79, 0.75, 0.76, 0.33, 0.75, 0.71, 0.77, 0.74, 0.72, 0.43, 0, 0,
];

type HistoryContent = { text: string } | { media: SampleName; caption?: string };

export type HistoryMessage = HistoryContent & { sender: 'initiator' | 'joiner' };

/** Resolves once `content` is queued. */
export async function sendHistoryMessage(client: TestClient, content: HistoryContent) {
  if ('text' in content) await client.conversation.sender.sendText(content.text);
  else if (content.media === 'voice') await sendVoiceSample(client);
  else await sendPickedSample(client, content.media, content.caption);
}

async function sendPickedSample(
  { app, conversation, device }: TestClient,
  name: SampleName,
  caption = '',
) {
  device.mediaPicker.setNextFiles([readSample(name)]);
  await app.mediaSelection.pickMedia('library');
  app.mediaSelection.setCaption(caption);
  await conversation.mediaSender.sendSelection(new AbortController().signal);
  const [unsentItem] = app.mediaSelection.state.get().items;
  if (unsentItem) throw new Error(`cannot send sample ${name}: ${unsentItem.error?.cause}`);
}

async function sendVoiceSample({ conversation, device }: TestClient) {
  device.audioRecorder.microphone = createScriptedMicrophone(readSample('voice'));
  await conversation.voiceRecorder.startRecording();
  device.audioRecorder.emitLevels(VOICE_LEVELS);
  await conversation.voiceRecorder.sendRecording();
}
