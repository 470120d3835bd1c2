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
import { KeyedMutex } from '../shared/utils/KeyedMutex.js';

/** The state of one authenticated connection. */
export interface Session {
  deviceId: string;
  sendOrderGuard: SendOrderGuard;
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

/** The path of every client event: ordering, validation, its handler, and the acknowledgement. */
export class EventDispatcher {
  // Keyed by device, so that a new connection's events wait for those of the one it replaced.
  private readonly deviceMutex = new KeyedMutex();
  private isStopped = false;

  constructor(
    private readonly handlers: EventHandlers,
    private readonly logger: Logger,
  ) {}

  async dispatchEvent(session: Session, eventName: unknown, args: unknown[]): Promise<void> {
    const acknowledge = args.at(-1);
    if (!isAckCallback(acknowledge)) {
      this.logger.debug({ code: 'invalid_payload' }, 'event has no acknowledgement callback');
      return;
    }
    if (!isClientEventName(eventName)) {
      acknowledge({ ok: false, error: 'invalid_payload' });
      return;
    }

    await this.deviceMutex.runExclusive(session.deviceId, async () => {
      try {
        acknowledge(await this.runHandler(session, eventName, args[0]));
      } catch (error) {
        acknowledge(this.reportError(eventName, error));
      }
    });
  }

  /** Lets running handlers finish, and answers every other event with `unavailable`. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.deviceMutex.waitForIdle();
  }

  private runHandler<Name extends ClientEventName>(
    session: Session,
    eventName: Name,
    input: unknown,
  ): Promise<ClientResult<Name>> {
    if (this.isStopped) throw new EventError('unavailable');

    const payload = schemas[eventName].payload.safeParse(input);
    if (!payload.success) throw new EventError('invalid_payload');
    return this.handlers[eventName](session, payload.data);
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
