import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { MediaFile } from '../../dev/adapters';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../dev/samples');

const SAMPLES = {
  sunset: { fileName: 'sunset.jpg', mediaType: 'image/jpeg' },
  lighthouse: { fileName: 'lighthouse.jpg', mediaType: 'image/jpeg' },
  panorama: { fileName: 'panorama.jpg', mediaType: 'image/jpeg' },
  balloons: { fileName: 'balloons.jpg', mediaType: 'image/jpeg' },
  aurora: { fileName: 'aurora.jpg', mediaType: 'image/jpeg' },
  video: { fileName: 'video.mp4', mediaType: 'video/mp4' },
  voice: { fileName: 'voice.m4a', mediaType: 'audio/mp4' },
};

export type SampleName = keyof typeof SAMPLES;

export function getSamplePath(name: SampleName): string {
  return path.join(SAMPLE_DIRECTORY, SAMPLES[name].fileName);
}

export function readSample(name: SampleName): MediaFile {
  const bytes = new Uint8Array(readFileSync(getSamplePath(name)));
  return { bytes, mediaType: SAMPLES[name].mediaType };
}
