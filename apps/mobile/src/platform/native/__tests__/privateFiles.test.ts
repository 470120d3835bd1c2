import { privateFiles } from '../privateFiles';
import { addFile, disk, DOCUMENT_URI, listFileUris, resetDisk } from './fakeFileSystem';

const mockExcludeFromBackup = jest.fn();

jest.mock('expo-file-system', () => jest.requireActual<object>('./fakeFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ excludeFromBackup: mockExcludeFromBackup }),
}));

const DIRECTORY_PATH = 'attachments/message';
const CHUNK_PATH = `${DIRECTORY_PATH}/0`;
const PARTIAL_FILE_URI = `${DOCUMENT_URI}/private/${CHUNK_PATH}.partial`;
const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  resetDisk();
  mockExcludeFromBackup.mockClear();
});

it('reads the bytes that were written', async () => {
  await privateFiles.writeFile(CHUNK_PATH, BYTES);

  await expect(privateFiles.readFile(CHUNK_PATH)).resolves.toEqual(BYTES);
});

it('applies the backup exclusion once for the chunks of one attachment', async () => {
  await privateFiles.writeFile(CHUNK_PATH, BYTES);
  await privateFiles.writeFile(`${DIRECTORY_PATH}/1`, BYTES);

  expect(mockExcludeFromBackup.mock.calls).toEqual([[`${DOCUMENT_URI}/private/`]]);
});

it('leaves no file when the disk is full', async () => {
  disk.isFull = true;

  await expect(privateFiles.writeFile(CHUNK_PATH, BYTES)).rejects.toThrow('No space');

  expect(listFileUris()).toEqual([]);
});

it('does not list the partial file of an interrupted write', async () => {
  addFile(PARTIAL_FILE_URI);
  await privateFiles.writeFile(`${DIRECTORY_PATH}/1`, BYTES);

  await expect(privateFiles.listDirectory(DIRECTORY_PATH)).resolves.toEqual(['1']);
});

it('reads an absent file as null', async () => {
  await expect(privateFiles.readFile(CHUNK_PATH)).resolves.toBeNull();
});

it('lists an absent directory as empty', async () => {
  await expect(privateFiles.listDirectory(DIRECTORY_PATH)).resolves.toEqual([]);
});

it('deletes a directory with its nested and partial files', async () => {
  await privateFiles.writeFile(CHUNK_PATH, BYTES);
  addFile(PARTIAL_FILE_URI);

  await privateFiles.deleteDirectory('attachments');

  expect(listFileUris()).toEqual([]);
});

it('ignores the deletion of an absent directory', async () => {
  await expect(privateFiles.deleteDirectory(DIRECTORY_PATH)).resolves.toBeUndefined();
});
