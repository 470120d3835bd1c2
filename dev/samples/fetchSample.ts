import type { MediaFile } from '../adapters';
import aurora from './aurora.jpg';
import balloons from './balloons.jpg';
import lighthouse from './lighthouse.jpg';
import panorama from './panorama.jpg';
import { SAMPLE_FILES, type SampleName } from './sampleFiles';
import sunset from './sunset.jpg';
import videoUrl from './video.mp4';
import voiceUrl from './voice.m4a';

const SAMPLE_URLS: Record<SampleName, string> = {
  sunset: sunset.uri,
  lighthouse: lighthouse.uri,
  panorama: panorama.uri,
  balloons: balloons.uri,
  aurora: aurora.uri,
  video: videoUrl,
  voice: voiceUrl,
};

export async function fetchSample(name: SampleName): Promise<MediaFile> {
  const url = SAMPLE_URLS[name];
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return { bytes, mediaType: SAMPLE_FILES[name].mediaType };
}
