import { base64 } from '@scure/base';
import { range } from 'es-toolkit';

import { buildChunkNonce, deriveFileKey } from '@/crypto';
import type { ByteReader } from '@/platform';
import type { StoredFile } from '@/storage';

import type { ConversationContext } from '../shared/conversationContext';
import { throwIfAborted } from '../shared/throwIfAborted';

export const CHUNK_SIZE = 256 * 1024;
export const ATTACHMENTS_DIRECTORY = 'attachments';

export class InvalidChunkError extends Error {}
export class ChunkWriteError extends Error {}

export function getFileDirectory(messageId: string): string {
  return `${ATTACHMENTS_DIRECTORY}/${messageId}`;
}

/**
 * An attachment at rest: a directory with one file of ciphertext for each chunk. For a photo or
 * video, chunk 0 is the thumbnail and the content starts at chunk 1.
 */
export class EncryptedFile {
  readonly chunkIndexes: number[];

  private readonly key: Uint8Array;
  private readonly firstContentIndex: number;

  constructor(
    private readonly context: Pick<ConversationContext, 'adapters' | 'pairing'>,
    private readonly file: StoredFile,
  ) {
    const { fileSecret, sizeBytes, preview } = file.attachment;
    this.key = deriveFileKey(context.pairing.sessionKey, base64.decode(fileSecret));
    this.firstContentIndex = preview ? 1 : 0;
    this.chunkIndexes = range(this.firstContentIndex + Math.ceil(sizeBytes / CHUNK_SIZE));
  }

  async writeThumbnail(thumbnail: Uint8Array): Promise<void> {
    if (thumbnail.length > CHUNK_SIZE) {
      throw new InvalidChunkError(
        `thumbnail length ${thumbnail.length} exceeds CHUNK_SIZE ${CHUNK_SIZE}`,
      );
    }
    await this.writePlaintext(0, thumbnail);
  }

  async writeContent(source: ByteReader, signal?: AbortSignal): Promise<void> {
    for (const chunkIndex of this.chunkIndexes.slice(this.firstContentIndex)) {
      const plaintext = await source.readBytes(this.getContentOffset(chunkIndex), CHUNK_SIZE);
      if (signal) throwIfAborted(signal);
      await this.writePlaintext(chunkIndex, plaintext);
    }
  }

  readThumbnail(): Promise<Uint8Array> {
    return this.readPlaintext(0);
  }

  async *readContent(signal: AbortSignal): AsyncIterable<Uint8Array> {
    for (const chunkIndex of this.chunkIndexes.slice(this.firstContentIndex)) {
      throwIfAborted(signal);
      yield await this.readPlaintext(chunkIndex);
    }
  }

  async listStoredChunks(): Promise<number[]> {
    const names = await this.context.adapters.privateFiles.listDirectory(
      getFileDirectory(this.file.id),
    );
    return names.map(Number);
  }

  async readCiphertext(chunkIndex: number): Promise<Uint8Array> {
    const ciphertext = await this.context.adapters.privateFiles.readFile(this.getPath(chunkIndex));
    if (!ciphertext) throw new InvalidChunkError(`chunk ${chunkIndex} is absent`);
    return ciphertext;
  }

  /** Stores a downloaded chunk only if it is authentic, so every stored chunk is a verified one. */
  async verifyAndWriteCiphertext(
    chunkIndex: number,
    ciphertext: Uint8Array,
    signal: AbortSignal,
  ): Promise<void> {
    await this.decryptChunk(chunkIndex, ciphertext);
    throwIfAborted(signal);
    await this.writeCiphertext(chunkIndex, ciphertext);
  }

  private async readPlaintext(chunkIndex: number): Promise<Uint8Array> {
    return this.decryptChunk(chunkIndex, await this.readCiphertext(chunkIndex));
  }

  private async writePlaintext(chunkIndex: number, plaintext: Uint8Array): Promise<void> {
    const { nativeCrypto } = this.context.adapters;
    const ciphertext = await nativeCrypto.encryptChunk(
      plaintext,
      this.getNonce(chunkIndex),
      this.key,
    );
    await this.writeCiphertext(chunkIndex, ciphertext);
  }

  private async writeCiphertext(chunkIndex: number, ciphertext: Uint8Array): Promise<void> {
    try {
      await this.context.adapters.privateFiles.writeFile(this.getPath(chunkIndex), ciphertext);
    } catch (cause) {
      throw new ChunkWriteError(`chunk ${chunkIndex} could not be written`, { cause });
    }
  }

  private async decryptChunk(chunkIndex: number, ciphertext: Uint8Array): Promise<Uint8Array> {
    const { nativeCrypto } = this.context.adapters;
    const plaintext = await nativeCrypto.decryptChunk(
      ciphertext,
      this.getNonce(chunkIndex),
      this.key,
    );
    if (!plaintext) throw new InvalidChunkError(`chunk ${chunkIndex} failed authentication`);

    const remainingBytes = this.file.attachment.sizeBytes - this.getContentOffset(chunkIndex);
    const expectedLength = Math.min(CHUNK_SIZE, remainingBytes);
    if (chunkIndex >= this.firstContentIndex && plaintext.length !== expectedLength) {
      throw new InvalidChunkError(
        `chunk ${chunkIndex} has length ${plaintext.length}, expected ${expectedLength}`,
      );
    }
    return plaintext;
  }

  private getContentOffset(chunkIndex: number): number {
    return (chunkIndex - this.firstContentIndex) * CHUNK_SIZE;
  }

  private getNonce(chunkIndex: number): Uint8Array {
    return buildChunkNonce(chunkIndex, chunkIndex === this.chunkIndexes.at(-1));
  }

  private getPath(chunkIndex: number): string {
    return `${getFileDirectory(this.file.id)}/${chunkIndex}`;
  }
}
