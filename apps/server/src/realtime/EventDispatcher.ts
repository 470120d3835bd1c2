import type { Logger } from 'pino';
import type { z } from 'zod';

import type { ErrorResult } from '../contract/common.js';
import {
  clientEventSchemas,
  type ClientEventName,
  type ClientPayload,
  type ClientResult,
} from '../contract/events.js';
import type { SendOrderGuard } from '../features/envelopes/SendOrderGuard.js';
import { EventError, getErrorCode } from '../shared/utils/errors.js';
import { EventQueue } from './EventQueue.js';

/** The state of one authenticated connection. */
export interface Session {
  deviceId: string;
  sendOrderGuard: SendOrderGuard;
  /** Discards the connection's later events. The client then reconnects and repeats them. */
  closeTransport: () => void;
}

/** A handler receives a validated payload, and rejects the event by throwing an EventError. */
export type EventHandlers = {
  [Name in ClientEventName]: (
    session: Session,
    payload: ClientPayload<Name>,
  ) => Promise<ClientResult<Name>>;
};

type EventResult = ClientResult<ClientEventName>;

const schemas: { [Name in ClientEventName]: { payload: z.ZodType<ClientPayload<Name>> } } =
  clientEventSchemas;

function isClientEventName(value: unknown): value is ClientEventName {
  return typeof value === 'string' && Object.hasOwn(schemas, value);
}

function isAckCallback(value: unknown): value is (result: EventResult) => void {
  return typeof value === 'function';
}

function parsePayload<Name extends ClientEventName>(
  eventName: Name,
  input: unknown,
): ClientPayload<Name> | undefined {
  return schemas[eventName].payload.safeParse(input).data;
}

/** The path of every client event: validation, ordering, its handler, and the acknowledgement. */
export class EventDispatcher {
  private readonly queue: EventQueue;
  private isStopped = false;

  constructor(
    private readonly handlers: EventHandlers,
    private readonly maxQueuedBytes: number,
    private readonly logger: Logger,
  ) {
    this.queue = new EventQueue(maxQueuedBytes);
  }

  dispatchEvent(session: Session, eventName: unknown, args: unknown[]): void {
    const acknowledge = args.at(-1);
    if (!isAckCallback(acknowledge)) {
      this.logger.debug({ code: 'invalid_payload' }, 'event has no acknowledgement callback');
      return;
    }
    if (!isClientEventName(eventName)) {
      acknowledge({ ok: false, error: 'invalid_payload' });
      return;
    }
    // Parsed before it is queued, so that the queue retains no unknown field or argument.
    const payload = parsePayload(eventName, args[0]);
    if (!payload) {
      acknowledge(this.reportError(eventName, new EventError('invalid_payload')));
      return;
    }

    const isQueued = this.queue.enqueueEvent(session.deviceId, payload, async () => {
      acknowledge(await this.runHandler(session, eventName, payload));
    });
    if (!isQueued) {
      this.logger.warn(`a device exceeded MAX_QUEUED_EVENT_BYTES ${this.maxQueuedBytes}`);
      // After an error result, a later event could overtake this one.
      session.closeTransport();
    }
  }

  /** Lets running handlers finish, and answers every other valid event with `unavailable`. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.queue.waitForIdle();
  }

  private async runHandler<Name extends ClientEventName>(
    session: Session,
    eventName: Name,
    payload: ClientPayload<Name>,
  ): Promise<EventResult> {
    try {
      if (this.isStopped) throw new EventError('unavailable');
      return await this.handlers[eventName](session, payload);
    } catch (error) {
      return this.reportError(eventName, error);
    }
  }

  private reportError(eventName: ClientEventName, error: unknown): ErrorResult {
    const code = getErrorCode(error);
    if (error instanceof EventError) {
      this.logger.debug({ eventName, code }, 'event rejected');
    } else {
      this.logger.error({ eventName, err: error }, 'event failed');
    }
    return { ok: false, error: code };
  }
}
