import { atom, type WritableAtom } from 'nanostores';

import type { AppVisibility, MediaPicker, MediaSource, PickedFile } from '@/platform';

import type { FakeProcess } from '../FakeProcess';
import type { FakeTemporaryFiles } from '../FakeTemporaryFiles';
import type { LibrarySource, MediaBackend, MediaFile } from './mediaBackend';
import { waitUntilFalse } from './waitUntilFalse';

export class FakeMediaPicker {
  readonly librarySource = atom<LibrarySource>('fileChooser');
  /** As on Android, where the picker and the camera are other activities. */
  readonly movesAppToBackground = atom(false);
  /** While true, an open picker does not return. */
  readonly isHeldOpen = atom(false);
  /** The source of each picker that was opened, oldest first. */
  readonly openedSources: MediaSource[] = [];

  private nextFiles: MediaFile[] | null = null;

  constructor(
    private readonly chooseFiles: MediaBackend['chooseFiles'],
    private readonly temporaryFiles: FakeTemporaryFiles,
    private readonly visibility: WritableAtom<AppVisibility>,
  ) {}

  /** Sets the result of the next picker, whatever its source. An empty list cancels it. */
  setNextFiles(files: MediaFile[]): void {
    this.nextFiles = files;
  }

  createAdapter(process: FakeProcess): MediaPicker {
    const writeFile = this.temporaryFiles.bindWriteFile(process);
    return {
      pickMedia: process.bindFunction(async (source) => {
        const pickedFiles: PickedFile[] = [];
        for (const file of await this.showPicker(source)) {
          const kind = file.mediaType.startsWith('video/') ? 'video' : 'photo';
          pickedFiles.push({ kind, uri: await writeFile(file) });
        }
        return pickedFiles;
      }),
    };
  }

  private async showPicker(source: MediaSource): Promise<MediaFile[]> {
    const movesAppToBackground = this.movesAppToBackground.get();
    this.openedSources.push(source);
    if (movesAppToBackground) this.visibility.set('background');
    try {
      await waitUntilFalse(this.isHeldOpen);
      return this.nextFiles ?? (await this.chooseFiles(source, this.librarySource.get()));
    } finally {
      this.nextFiles = null;
      if (movesAppToBackground) this.visibility.set('active');
    }
  }
}
