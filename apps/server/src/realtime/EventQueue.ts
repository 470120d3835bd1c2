/** Covers the objects and closures that each queued event retains. */
const EVENT_OVERHEAD_BYTES = 1024;

interface QueuedEvent {
  byteCount: number;
  handleEvent: () => Promise<void>;
}

interface DeviceQueue {
  /** In arrival order. Iterating a Set also visits the entries that are added meanwhile. */
  events: Set<QueuedEvent>;
  byteCount: number;
}

export function estimateEventBytes(payload: object): number {
  return EVENT_OVERHEAD_BYTES + JSON.stringify(payload).length;
}

/**
 * Runs each device's events in order, and bounds their memory. Keyed by device, so that a new
 * connection neither overtakes the one it replaced nor starts with an empty queue.
 */
export class EventQueue {
  private readonly queuesByDeviceId = new Map<string, DeviceQueue>();
  private readonly runs = new Set<Promise<void>>();

  constructor(private readonly maxQueuedBytes: number) {}

  /** Returns false if the event would exceed `maxQueuedBytes`. `handleEvent` must not reject. */
  enqueueEvent(deviceId: string, payload: object, handleEvent: () => Promise<void>): boolean {
    const queue = this.queuesByDeviceId.get(deviceId) ?? { events: new Set(), byteCount: 0 };
    const byteCount = estimateEventBytes(payload);
    if (queue.byteCount + byteCount > this.maxQueuedBytes) return false;

    queue.events.add({ byteCount, handleEvent });
    queue.byteCount += byteCount;
    if (!this.queuesByDeviceId.has(deviceId)) {
      const run: Promise<void> = this.runEvents(deviceId, queue).finally(() =>
        this.runs.delete(run),
      );
      this.runs.add(run);
    }
    return true;
  }

  async waitForIdle(): Promise<void> {
    await Promise.all(this.runs);
  }

  /** Not a promise chain, because V8 walks the whole chain for the stack trace of each Error. */
  private async runEvents(deviceId: string, queue: DeviceQueue): Promise<void> {
    this.queuesByDeviceId.set(deviceId, queue);
    for (const event of queue.events) {
      await event.handleEvent();
      queue.events.delete(event);
      queue.byteCount -= event.byteCount;
    }
    this.queuesByDeviceId.delete(deviceId);
  }
}
