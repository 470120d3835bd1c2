import { readBlob } from './blobs';
import { METERING_INTERVAL_MS, type Microphone } from './mediaBackend';

/** The browser chooses the codec: AAC where the system has an encoder, and otherwise Opus. */
const MEDIA_TYPE = 'audio/mp4';
const SILENCE_DBFS = -60;
/** About one metering interval at 44.1 kHz. */
const SAMPLE_COUNT = 4096;

export const browserMicrophone: Microphone = {
  async startCapture(onLevel) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const recorder = new MediaRecorder(stream, { mimeType: MEDIA_TYPE });
    const parts: Blob[] = [];
    recorder.ondataavailable = (event) => parts.push(event.data);
    const stopEvent = new Promise((resolve) => (recorder.onstop = resolve));
    recorder.start();
    const startedAt = performance.now();
    const stopMetering = startMetering(stream, onLevel);

    return {
      getDurationMs: () => Math.round(performance.now() - startedAt),
      async close() {
        stopMetering();
        recorder.stop();
        stream.getTracks().forEach((track) => track.stop());
        await stopEvent;
        return { bytes: await readBlob(new Blob(parts)), mediaType: MEDIA_TYPE };
      },
    };
  },
};

function startMetering(stream: MediaStream, onLevel: (level: number) => void): () => void {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: SAMPLE_COUNT });
  context.createMediaStreamSource(stream).connect(analyser);
  const interval = setInterval(() => onLevel(measureLevel(analyser)), METERING_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    void context.close();
  };
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(SAMPLE_COUNT);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / SAMPLE_COUNT;
  const dbfs = 10 * Math.log10(meanSquare);
  return Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS));
}
