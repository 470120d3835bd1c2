import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

type Entry = File | Directory;

const MEDIA_DIRECTORY_NAME = 'media';

// The rest of the cache is in use while the app runs: fonts (ExponentAsset-*) and system databases.
const PLAINTEXT_DIRECTORY_NAMES = [
  MEDIA_DIRECTORY_NAME,
  'ImagePicker',
  'ImageManipulator',
  'thumbnails', // react-native-compressor
  'ExpoAudio', // expo-audio on iOS
  'Audio', // expo-audio on Android
];

// AVFoundation selects its parser by the file extension.
const FILE_EXTENSIONS = new Map([
  ['image/jpeg', '.jpg'],
  ['video/mp4', '.mp4'],
  ['video/quicktime', '.mov'],
  ['audio/mp4', '.m4a'],
]);

/** A unique path in an existing cache directory. The file itself is not created. */
export function allocateTemporaryFile(mediaType: string): File {
  const directory = new Directory(Paths.cache, MEDIA_DIRECTORY_NAME);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, createUuid() + (FILE_EXTENSIONS.get(mediaType) ?? ''));
}

function listIosTemporaryDirectory(): Entry[] {
  if (Platform.OS !== 'ios') return [];
  const directory = new Directory(Paths.document.parentDirectory, 'tmp');
  return directory.exists ? directory.list() : [];
}

/** Output of the video compressor, which does not delete it after a failure or a cancellation. */
export function listCompressorFiles(): Entry[] {
  const entries = Platform.OS === 'ios' ? listIosTemporaryDirectory() : Paths.cache.list();
  return entries.filter((entry) => entry.name.endsWith('.mp4'));
}

/** Recordings of the iOS camera, which the picker copies to the cache and does not delete. */
export function listCameraFiles(): Entry[] {
  return listIosTemporaryDirectory().filter((entry) => /^capture|\.mov$/i.test(entry.name));
}

/** Every file or directory that can hold plaintext media. Some of them may be absent. */
export function listPlaintextEntries(): Entry[] {
  return [
    ...PLAINTEXT_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
    ...listCompressorFiles(),
    ...listIosTemporaryDirectory(),
  ];
}
