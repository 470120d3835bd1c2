import { partition } from 'es-toolkit';

import { MalformedDataError } from '@/crypto';

import { getChildBox, parseBoxes, readType, readUint, setFreeType, type Box } from './boxes';

/** The children that playback needs, for each container in a track. Every other child is blanked. */
const ALLOWED_CHILD_TYPES: Record<string, string[] | undefined> = {
  trak: ['tkhd', 'tapt', 'edts', 'mdia'],
  tapt: ['clef', 'prof', 'enof'],
  edts: ['elst'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
  dinf: ['dref'],
  stbl: 'stsd stts ctts cslg stss stps sdtp stsc stsz stco co64 sgpd sbgp'.split(' '),
  wave: ['frma', 'mp4a', 'esds', 'alac', 'samr', 'enda', '\0\0\0\0'],
};

const ALLOWED_SAMPLE_ENTRY_CHILD_TYPES = [
  // Video decoder configuration
  ...['avcC', 'hvcC', 'lhvC', 'av1C', 'vpcC', 'd263', 'dvcC', 'dvvC'],
  // Colour, HDR and geometry
  ...['colr', 'gama', 'chrm', 'mdcv', 'clli', 'amve', 'pasp', 'clap', 'fiel'],
  // Audio decoder configuration and channel layout
  ...['esds', 'wave', 'dOps', 'dac3', 'dec3', 'damr', 'alac', 'dfLa', 'pcmC', 'chan', 'chnl'],
];

const VIDEO_HANDLER_TYPE = 'vide';
const AUDIO_HANDLER_TYPE = 'soun';

// Offsets and lengths within a payload, from ISO/IEC 14496-12 and the QuickTime file format.
const VERSION_AND_FLAGS_LENGTH = 4;
const ENTRY_LIST_OFFSET = 8;
const HANDLER_TYPE_OFFSET = 8;
const HANDLER_VENDOR_OFFSET = 12;
const COMPRESSOR_NAME = { start: 42, end: 74 };
const VIDEO_ENTRY_FIELDS_LENGTH = 78;
const AUDIO_ENTRY_VERSION_OFFSET = 8;
const AUDIO_ENTRY_FIELDS_LENGTH_BY_VERSION = [28, 44, 64];
const SELF_CONTAINED_FLAG = 1;

/** Blanks, in place, everything in the `moov` box that playback does not need. Returns the kept tracks. */
export function sanitizeMovieBox(movie: Box): Box[] {
  const { boxes } = parseBoxes(movie.payload);
  if (boxes.some(({ type }) => type === 'mvex')) {
    throw new MalformedDataError('moov box has an mvex box: fragmented files are not supported');
  }
  clearTimestamps(getChildBox(movie, 'mvhd'));

  const keptTracks: Box[] = [];
  for (const box of retainBoxes(movie.payload, ['mvhd', 'trak'])) {
    if (box.type !== 'trak') continue;
    const handlerType = readHandlerType(box);
    if (handlerType === VIDEO_HANDLER_TYPE || handlerType === AUDIO_HANDLER_TYPE) {
      sanitizeTrackBox(box, handlerType);
      keptTracks.push(box);
    } else {
      blankBox(box);
    }
  }

  if (!keptTracks.map(readHandlerType).includes(VIDEO_HANDLER_TYPE)) {
    throw new MalformedDataError('moov box has no video track');
  }
  return keptTracks;
}

function readHandlerType(track: Box): string {
  return readType(getChildBox(getChildBox(track, 'mdia'), 'hdlr').payload, HANDLER_TYPE_OFFSET);
}

/** `box` is a kept track or one of its descendants. */
function sanitizeTrackBox(box: Box, handlerType: string): void {
  const allowedTypes = ALLOWED_CHILD_TYPES[box.type];
  if (allowedTypes) {
    retainBoxes(box.payload, allowedTypes).forEach((child) => sanitizeTrackBox(child, handlerType));
  } else if (box.type === 'tkhd' || box.type === 'mdhd') {
    clearTimestamps(box);
  } else if (box.type === 'hdlr') {
    box.payload.fill(0, HANDLER_VENDOR_OFFSET);
  } else if (box.type === 'dref') {
    parseEntries(box).forEach(sanitizeDataReference);
  } else if (box.type === 'stsd') {
    parseEntries(box).forEach((entry) => sanitizeSampleEntry(entry, handlerType));
  }
}

function sanitizeSampleEntry(entry: Box, handlerType: string): void {
  const isVideo = handlerType === VIDEO_HANDLER_TYPE;
  if (isVideo) entry.payload.fill(0, COMPRESSOR_NAME.start, COMPRESSOR_NAME.end);

  const fieldsLength = isVideo ? VIDEO_ENTRY_FIELDS_LENGTH : readAudioFieldsLength(entry);
  const children = entry.payload.subarray(fieldsLength);
  for (const child of retainBoxes(children, ALLOWED_SAMPLE_ENTRY_CHILD_TYPES)) {
    sanitizeTrackBox(child, handlerType);
  }
}

function readAudioFieldsLength(entry: Box): number {
  const version = readUint(entry.payload, AUDIO_ENTRY_VERSION_OFFSET, 2);
  const fieldsLength = AUDIO_ENTRY_FIELDS_LENGTH_BY_VERSION[version];
  if (!fieldsLength) throw new MalformedDataError(`audio entry version ${version} is unknown`);
  return fieldsLength;
}

/** After its flags, a data reference can hold a file path. */
function sanitizeDataReference({ payload }: Box): void {
  if ((readUint(payload, 0, VERSION_AND_FLAGS_LENGTH) & SELF_CONTAINED_FLAG) === 0) {
    throw new MalformedDataError('dref entry refers to samples in another file');
  }
  payload.fill(0, VERSION_AND_FLAGS_LENGTH);
}

/** The creation and modification times are 32 bits each in version 0, and 64 bits in version 1. */
function clearTimestamps({ payload }: Box): void {
  const timestampsLength = readUint(payload, 0, 1) === 0 ? 8 : 16;
  payload.fill(0, VERSION_AND_FLAGS_LENGTH, VERSION_AND_FLAGS_LENGTH + timestampsLength);
}

function parseEntries({ payload }: Box): Box[] {
  return parseBoxes(payload.subarray(ENTRY_LIST_OFFSET)).boxes;
}

/** Returns the boxes in `bytes` that have one of `allowedTypes`, and blanks the rest of `bytes`. */
function retainBoxes(bytes: Uint8Array, allowedTypes: string[]): Box[] {
  const { boxes, padding } = parseBoxes(bytes);
  const [allowedBoxes, otherBoxes] = partition(boxes, ({ type }) => allowedTypes.includes(type));
  otherBoxes.forEach(blankBox);
  padding.fill(0);
  return allowedBoxes;
}

function blankBox({ header, payload }: Box): void {
  setFreeType(header);
  payload.fill(0);
}
