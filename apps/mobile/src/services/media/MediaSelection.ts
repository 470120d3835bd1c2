import { compact, partition } from 'es-toolkit';
import { atom } from 'nanostores';

import type { MediaSource, PermissionName, PickedFile, PlatformAdapters } from '@/platform';

import { MEDIA_LIMITS } from '../payloads/mediaLimits';
import {
  assertSizeWithinLimit,
  assertVideoDurationWithinLimit,
  getMediaError,
  MediaImportError,
  type MediaError,
} from './mediaError';
import { deleteTemporaryFiles, readTemporaryFile } from './temporaryFiles';

export type MediaPermission = Exclude<PermissionName, 'notifications'>;

const PERMISSIONS_BY_SOURCE: Record<MediaSource, MediaPermission[]> = {
  library: ['photoLibrary'],
  cameraPhoto: ['camera'],
  cameraVideo: ['camera', 'microphone'],
};

export interface SelectedItem extends PickedFile {
  durationMs?: number;
  /** A frame of a video, in a temporary file that is deleted with the item. */
  posterUri?: string;
  error: MediaError | null;
}

/**
 * The photos and videos that are picked but not yet sent. It belongs to the app and not to the
 * session, because Android's picker moves the app to the background, which can lock it.
 */
export class MediaSelection {
  readonly state = atom<{ items: SelectedItem[]; caption: string }>({ items: [], caption: '' });

  /** Non-null while the picker is open. `clear` cancels it, because the picker outlives an erase. */
  private openPick: { isCancelled: boolean } | null = null;

  constructor(private readonly adapters: PlatformAdapters) {}

  /** Whether any temporary file belongs to the selection or to an open picker. */
  get holdsFiles(): boolean {
    return this.openPick !== null || this.state.get().items.length > 0;
  }

  /** Appends what the user picks. An item that cannot be sent is kept, with its `error`. */
  async pickMedia(source: MediaSource): Promise<{ deniedPermission: MediaPermission } | null> {
    if (this.openPick) return null;
    const { permissions, mediaPicker } = this.adapters;
    const pick = { isCancelled: false };
    this.openPick = pick;
    try {
      for (const permission of PERMISSIONS_BY_SOURCE[source]) {
        const status = await permissions.requestPermission(permission);
        if (status !== 'granted') return { deniedPermission: permission };
      }
      const { maxDurationMs } = MEDIA_LIMITS.video;
      const files = await mediaPicker.pickMedia(source, { maxDurationMs });
      const newItems = await Promise.all(files.map((file) => this.inspectFile(file)));
      this.setItems([...this.state.get().items, ...newItems]);
      if (pick.isCancelled) this.clear();
      return null;
    } finally {
      this.openPick = null;
    }
  }

  setCaption(caption: string): void {
    this.state.set({ ...this.state.get(), caption });
  }

  setItemError(uri: string, error: MediaError): void {
    this.setItems(
      this.state.get().items.map((item) => (item.uri === uri ? { ...item, error } : item)),
    );
  }

  removeItem(uri: string): void {
    const [removedItems, remainingItems] = partition(
      this.state.get().items,
      (item) => item.uri === uri,
    );
    this.setItems(remainingItems);
    this.deleteItemFiles(removedItems);
  }

  clear(): void {
    if (this.openPick) this.openPick.isCancelled = true;
    const { items } = this.state.get();
    this.state.set({ items: [], caption: '' });
    this.deleteItemFiles(items);
  }

  private deleteItemFiles(items: SelectedItem[]): void {
    const uris = compact(items.flatMap(({ uri, posterUri }) => [uri, posterUri]));
    void deleteTemporaryFiles(this.adapters.temporaryFiles, uris);
  }

  private setItems(items: SelectedItem[]): void {
    this.state.set({ ...this.state.get(), items });
  }

  /** Makes the quick checks. A video's size is checked after compression. */
  private async inspectFile(file: PickedFile): Promise<SelectedItem> {
    const { temporaryFiles, mediaProcessor } = this.adapters;
    try {
      const sizeBytes = await readTemporaryFile(temporaryFiles, file.uri, (reader) => reader.size);
      if (file.kind === 'photo') {
        assertSizeWithinLimit('photo', sizeBytes);
        return { ...file, error: null };
      }
      if (sizeBytes === 0) throw new MediaImportError({ cause: 'empty' });
      const durationMs = await mediaProcessor.readVideoDurationMs(file.uri);
      assertVideoDurationWithinLimit(durationMs);
      // A full disk has no room for the poster, but the video can be sent once there is space.
      const posterUri = await mediaProcessor.extractVideoFrame(file.uri).catch(() => undefined);
      return { ...file, durationMs, posterUri, error: null };
    } catch (error) {
      return { ...file, error: getMediaError(error) };
    }
  }
}
