import type { z } from 'zod';

import { emptyResultSchema } from './common.js';
import {
  envelopeAckSchema,
  envelopeReferenceSchema,
  incomingEnvelopeSchema,
  outgoingEnvelopeSchema,
} from './envelopes.js';
import {
  pairingCommitSchema,
  pairingMessageSchema,
  roomCodeSchema,
  roomCreateResultSchema,
  roomJoinResultSchema,
  roomLeaveSchema,
  roomPeerSchema,
  roomStateSchema,
} from './rooms.js';
import { typingUpdateSchema } from './typing.js';

export const clientEventSchemas = {
  'room:create': { payload: roomCodeSchema, result: roomCreateResultSchema },
  'room:join': { payload: roomCodeSchema, result: roomJoinResultSchema },
  'room:leave': { payload: roomLeaveSchema, result: emptyResultSchema },
  'pair:msg': { payload: pairingMessageSchema, result: emptyResultSchema },
  'pair:commit': { payload: pairingCommitSchema, result: emptyResultSchema },
  'envelope:send': { payload: outgoingEnvelopeSchema, result: emptyResultSchema },
  'unpair:request': { payload: outgoingEnvelopeSchema, result: emptyResultSchema },
  'unpair:confirm': { payload: outgoingEnvelopeSchema, result: emptyResultSchema },
  'unpair:decline': { payload: outgoingEnvelopeSchema, result: emptyResultSchema },
  'burn:notice': { payload: outgoingEnvelopeSchema, result: emptyResultSchema },
  'envelope:ack': { payload: envelopeAckSchema, result: emptyResultSchema },
  'receipt:ack': { payload: envelopeReferenceSchema, result: emptyResultSchema },
  'typing:update': { payload: typingUpdateSchema, result: emptyResultSchema },
};

export const serverEventSchemas = {
  'room:state': roomStateSchema,
  'peer:joined': roomPeerSchema,
  'pair:msg': pairingMessageSchema,
  'envelope:new': incomingEnvelopeSchema,
  'unpair:request': incomingEnvelopeSchema,
  'unpair:confirm': incomingEnvelopeSchema,
  'unpair:decline': incomingEnvelopeSchema,
  'burn:notice': incomingEnvelopeSchema,
  'envelope:accepted': envelopeReferenceSchema,
  'envelope:delivered': envelopeReferenceSchema,
  'envelope:failed': envelopeReferenceSchema,
  'typing:update': typingUpdateSchema,
};

type ClientEventSchemas = typeof clientEventSchemas;
type ServerEventSchemas = typeof serverEventSchemas;

export type ClientEventName = keyof ClientEventSchemas;
export type ClientPayload<Name extends ClientEventName> = z.infer<
  ClientEventSchemas[Name]['payload']
>;
export type ClientResult<Name extends ClientEventName> = z.infer<
  ClientEventSchemas[Name]['result']
>;

export type ServerEventName = keyof ServerEventSchemas;
export type ServerPayload<Name extends ServerEventName> = z.infer<ServerEventSchemas[Name]>;
