import type { components } from './api.generated';

type Schemas = components['schemas'];

export type ServerEvents = Schemas['ServerEvents'];
export type ServerEventName = keyof ServerEvents;

export type ClientEventName = keyof Schemas['ClientEvents'];
export type RequestPayload<Name extends ClientEventName> = Schemas['ClientEvents'][Name]['payload'];

/** `disconnected` is local: the relay may or may not have processed the request. */
export type RequestError = Schemas['ErrorCode'] | 'disconnected';
export type RequestResult<Name extends ClientEventName> =
  Schemas['ClientEvents'][Name]['result'] | { ok: false; error: 'disconnected' };

export type RoomState = Schemas['RoomState'];
export type IncomingEnvelope = Schemas['IncomingEnvelope'];

export function isRetryableError(error: RequestError): boolean {
  return error === 'disconnected' || error === 'rate_limited' || error === 'unavailable';
}
