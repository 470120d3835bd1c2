import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { MediaFile } from '../../dev/adapters';
import { SAMPLE_FILES, type SampleName } from '../../dev/samples/sampleFiles';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../dev/samples');

export type { SampleName };

function getSamplePath(name: SampleName): string {
  return path.join(SAMPLE_DIRECTORY, SAMPLE_FILES[name].fileName);
}

export function readSample(name: SampleName): MediaFile {
  const bytes = new Uint8Array(readFileSync(getSamplePath(name)));
  return { bytes, mediaType: SAMPLE_FILES[name].mediaType };
}

/** 185 seconds of black, 16 pixels square. */
export function readOverLimitVideo(): MediaFile {
  const bytes = new Uint8Array(readFileSync(path.join(__dirname, 'overLimitVideo.mp4')));
  return { bytes, mediaType: 'video/mp4' };
}
