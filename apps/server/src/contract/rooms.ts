import { z } from 'zod';

import { createResultSchema, idSchema, timestampSchema } from './common.js';

export const MAX_STEP_INDEX = 15;
export const MAX_PAIRING_PAYLOAD_LENGTH = 16 * 1024;

const codeHashSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const failureReasonSchema = z
  .enum(['mismatch', 'cancelled', 'interrupted', 'timeout'])
  .meta({ id: 'RoomFailureReason' });

export const roomCodeSchema = z.object({ codeHash: codeHashSchema }).meta({ id: 'RoomCode' });

export const roomCreateResultSchema = createResultSchema('RoomCreateResult', {
  roomId: idSchema,
  codeHash: codeHashSchema,
  expiresAt: timestampSchema,
  serverTime: timestampSchema,
});

export const roomPeerSchema = z
  .object({ roomId: idSchema, peerDeviceId: idSchema })
  .meta({ id: 'RoomPeer' });

export const roomJoinResultSchema = createResultSchema('RoomJoinResult', roomPeerSchema.shape);

export const roomLeaveSchema = z
  .object({ roomId: idSchema, reason: failureReasonSchema })
  .meta({ id: 'RoomLeave' });

export const pairingMessageSchema = z
  .object({
    roomId: idSchema,
    stepIndex: z
      .int()
      .min(0)
      .max(MAX_STEP_INDEX)
      .meta({ description: "Counts the sender's own messages from 0." }),
    payload: z.base64().min(1).max(MAX_PAIRING_PAYLOAD_LENGTH),
  })
  .meta({ id: 'PairingMessage' });

export const pairingCommitSchema = z.object({ roomId: idSchema }).meta({ id: 'PairingCommit' });

export const roomStateSchema = z
  .object({
    state: z.enum(['none', 'waiting', 'comparing', 'paired', 'failed', 'peerDeleted']),
    roomId: idSchema.optional(),
    peerDeviceId: idSchema.optional(),
    reason: failureReasonSchema.optional(),
  })
  .meta({ id: 'RoomState' });

export type FailureReason = z.infer<typeof failureReasonSchema>;
export type PairingMessage = z.infer<typeof pairingMessageSchema>;
export type RoomPeer = z.infer<typeof roomPeerSchema>;
export type RoomState = z.infer<typeof roomStateSchema>;
