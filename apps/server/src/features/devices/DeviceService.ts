import { createHash } from 'node:crypto';

import { secondsInHour } from 'date-fns/constants';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { PushToken } from '../../contract/http.js';
import type { ConnectionRegistry } from '../../realtime/ConnectionRegistry.js';
import type { Limits } from '../../shared/config/limits.js';
import { INACTIVE_DEVICE_RETENTION_MS } from '../../shared/config/timeouts.js';
import { runTransaction, type PooledDatabase } from '../../shared/database/client.js';
import type { Clock } from '../../shared/utils/clock.js';
import { HttpError, HttpRateLimitError } from '../../shared/utils/errors.js';
import { KeyedMutex } from '../../shared/utils/KeyedMutex.js';
import { RateLimiter } from '../../shared/utils/RateLimiter.js';
import {
  deleteUnsentAttachment,
  deleteUnsentAttachmentsByDevice,
  listDependentAttachments,
} from '../attachments/repository.js';
import {
  failEnvelope,
  failEnvelopesForRecipient,
  failExcessEnvelopes,
} from '../envelopes/receiptRepository.js';
import { countPendingEnvelopes } from '../envelopes/repository.js';
import type { PushGateway } from '../push/PushGateway.js';
import { lockMembership, removeDeletedMember } from '../rooms/membership.js';
import { getAddressKey } from './addressKey.js';
import * as repository from './repository.js';

/** At most 63 MiB of ciphertext, which one statement deletes well within its timeout. */
export const ENVELOPE_DELETION_BATCH_SIZE = 500;

const EXPIRY_BATCH_SIZE = 100;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export class DeviceService {
  private readonly findDeviceByTokenHash: repository.DeviceLookup;
  private readonly registrationLimiter: RateLimiter;
  /** Keyed by token. A registration that a deletion overtook would create the device again. */
  private readonly requestMutex = new KeyedMutex();

  constructor(
    private readonly database: PooledDatabase,
    private readonly connections: ConnectionRegistry,
    private readonly pushGateway: PushGateway,
    private readonly clock: Clock,
    private readonly limits: Limits,
  ) {
    this.findDeviceByTokenHash = repository.prepareDeviceLookup(database);
    // In memory, so that no client address reaches the database.
    this.registrationLimiter = new RateLimiter(limits.registrationsPerHour, secondsInHour);
  }

  registerDevice(
    deviceId: string,
    token: string,
    pushToken: PushToken | null,
    clientAddress: string | undefined,
  ): Promise<void> {
    return this.requestMutex.runExclusive(token, async () => {
      // Updates are not counted, so that other clients at the same address cannot block a device.
      const existingDevice = await repository.findDevice(this.database, deviceId);
      if (!existingDevice) await this.enforceRegistrationLimit(clientAddress);

      const isStored = await repository.upsertDevice(this.database, {
        id: deviceId,
        tokenHash: hashToken(token),
        lastSeenAt: this.clock.now(),
      });
      if (!isStored) throw new HttpError('unauthorized', 'The token does not match deviceId');
      await this.pushGateway.register(deviceId, pushToken);
    });
  }

  /** Returns the id of the device that owns `token`, if any, and restarts its retention period. */
  authenticateConnection(token: string): Promise<string | undefined> {
    return repository.updateLastSeen(this.database, hashToken(token), this.clock.now());
  }

  async authenticateRequest(token: string): Promise<repository.AuthenticatedDevice> {
    const device = await this.findDeviceByTokenHash(hashToken(token));
    if (!device) throw new HttpError('unauthorized', 'No device has this token');
    return device;
  }

  /** Succeeds for an unknown device, so that a client can repeat the request. */
  unregisterDevice(deviceId: string, token: string): Promise<void> {
    return this.requestMutex.runExclusive(token, async () => {
      const device = await repository.findDevice(this.database, deviceId);
      if (!device) return;
      if (device.tokenHash !== hashToken(token)) {
        throw new HttpError('unauthorized', 'The token does not match deviceId');
      }
      await this.deleteDevice(deviceId);
    });
  }

  async expireDevices(): Promise<void> {
    const now = this.clock.now();
    const cutoff = subMilliseconds(now, INACTIVE_DEVICE_RETENTION_MS);
    const devices = await repository.listInactiveDevices(this.database, cutoff, EXPIRY_BATCH_SIZE);
    for (const device of devices) {
      if (this.connections.isConnected(device.id)) {
        await repository.updateLastSeen(this.database, device.tokenHash, now);
      } else {
        await this.deleteDevice(device.id);
      }
    }
  }

  private async enforceRegistrationLimit(clientAddress: string | undefined): Promise<void> {
    const result = await this.registrationLimiter.consumePoint(getAddressKey(clientAddress));
    if (result.isAllowed) return;
    throw new HttpRateLimitError(
      `This address exceeds RATE_LIMIT_REGISTRATIONS_PER_HOUR ${this.limits.registrationsPerHour}`,
      result.retryAfterSeconds,
    );
  }

  /** Commits each deletion, because a full quota of chunks can exceed the statement timeout. */
  private async deleteAttachments(deviceId: string): Promise<void> {
    const attachments = await listDependentAttachments(this.database, deviceId);
    for (const { id, senderDeviceId, envelopeId } of attachments) {
      if (envelopeId) {
        this.connections.deliverReceipts(await failEnvelope(this.database, deviceId, envelopeId));
      } else {
        await deleteUnsentAttachment(this.database, senderDeviceId, id);
      }
    }
  }

  /** Leaves one batch for the transaction that deletes the device. */
  private async deleteExcessEnvelopes(deviceId: string): Promise<void> {
    while ((await countPendingEnvelopes(this.database, deviceId)) > ENVELOPE_DELETION_BATCH_SIZE) {
      this.connections.deliverReceipts(
        await failExcessEnvelopes(this.database, deviceId, ENVELOPE_DELETION_BATCH_SIZE),
      );
    }
  }

  private async deleteDevice(deviceId: string): Promise<void> {
    await this.deleteAttachments(deviceId);
    await this.deleteExcessEnvelopes(deviceId);

    const { peer, receipts } = await runTransaction(this.database, async (transaction) => {
      // Locking the room first prevents a deadlock when both members are deleted at once.
      const membership = await lockMembership(transaction, deviceId, this.clock.now());
      // Covers uploads that began meanwhile. As in insertEnvelopes, their locks precede the device's.
      await deleteUnsentAttachmentsByDevice(transaction, deviceId);
      await repository.lockDevice(transaction, deviceId);

      if (membership) await removeDeletedMember(transaction, membership, this.clock.now());
      const failedReceipts = await failEnvelopesForRecipient(transaction, deviceId);
      await repository.deleteDevice(transaction, deviceId);
      return { peer: membership?.peer, receipts: failedReceipts };
    });

    this.connections.disconnectDevice(deviceId);
    if (peer) this.connections.syncRoomState([peer.deviceId]);
    this.connections.deliverReceipts(receipts);
  }
}
