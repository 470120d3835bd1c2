import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { ChunkParams } from '../../contract/attachments.js';
import { UNSENT_ATTACHMENT_RETENTION_MS } from '../../shared/config/timeouts.js';
import type { PooledDatabase } from '../../shared/database/client.js';
import type { Clock } from '../../shared/utils/clock.js';
import { HttpError } from '../../shared/utils/errors.js';
import type { AuthenticatedDevice } from '../devices/repository.js';
import * as chunkRepository from './chunkRepository.js';
import * as repository from './repository.js';

/** An attachment is "sent" once an envelope names it. From then on it is read-only. */
export class AttachmentService {
  constructor(
    private readonly database: PooledDatabase,
    private readonly clock: Clock,
    private readonly quotaBytes: number,
  ) {}

  async storeChunk(
    { deviceId, peerDeviceId }: AuthenticatedDevice,
    params: ChunkParams,
    ciphertext: Buffer,
  ): Promise<void> {
    if (!peerDeviceId) throw new HttpError('invalid_room_state', 'The device is not paired');

    const chunk = {
      ...params,
      senderDeviceId: deviceId,
      recipientDeviceId: peerDeviceId,
      ciphertext,
      uploadedAt: this.clock.now(),
    };
    if (await chunkRepository.upsertChunk(this.database, chunk, this.quotaBytes)) return;

    await this.assertUnsent(deviceId, params.attachmentId);
    throw new HttpError(
      'quota_exceeded',
      `The peer's pending chunks would exceed MAX_PENDING_BYTES ${this.quotaBytes}`,
    );
  }

  async readChunk(deviceId: string, params: ChunkParams): Promise<Buffer> {
    const ciphertext = await chunkRepository.findChunkCiphertext(this.database, deviceId, params);
    if (!ciphertext) {
      throw new HttpError('not_found', 'No chunk matches attachmentId and chunkIndex');
    }
    return ciphertext;
  }

  listChunkIndexes(deviceId: string, attachmentId: string): Promise<number[]> {
    return chunkRepository.listChunkIndexes(this.database, deviceId, attachmentId);
  }

  /** Succeeds for an unknown id, so that a client can repeat the request. */
  async cancelUpload(deviceId: string, attachmentId: string): Promise<void> {
    await repository.deleteUnsentAttachment(this.database, deviceId, attachmentId);
    // Checked last, so that the response is also correct if an envelope arrives concurrently.
    await this.assertUnsent(deviceId, attachmentId);
  }

  async expireUploads(): Promise<void> {
    const cutoff = subMilliseconds(this.clock.now(), UNSENT_ATTACHMENT_RETENTION_MS);
    let deletedCount;
    do {
      deletedCount = await repository.deleteAbandonedAttachments(
        this.database,
        cutoff,
        repository.EXPIRY_BATCH_SIZE,
      );
    } while (deletedCount >= repository.EXPIRY_BATCH_SIZE);
  }

  private async assertUnsent(deviceId: string, attachmentId: string): Promise<void> {
    const status = await repository.findAttachmentStatus(this.database, deviceId, attachmentId);
    if (status === 'sent') {
      throw new HttpError('attachment_in_use', 'An envelope already names attachmentId');
    }
  }
}
