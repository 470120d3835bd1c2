export const SAMPLE_FILES = {
  sunset: { fileName: 'sunset.jpg', mediaType: 'image/jpeg' },
  lighthouse: { fileName: 'lighthouse.jpg', mediaType: 'image/jpeg' },
  panorama: { fileName: 'panorama.jpg', mediaType: 'image/jpeg' },
  balloons: { fileName: 'balloons.jpg', mediaType: 'image/jpeg' },
  aurora: { fileName: 'aurora.jpg', mediaType: 'image/jpeg' },
  video: { fileName: 'video.mp4', mediaType: 'video/mp4' },
  voice: { fileName: 'voice.m4a', mediaType: 'audio/mp4' },
};

export type SampleName = keyof typeof SAMPLE_FILES;
