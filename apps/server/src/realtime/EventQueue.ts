import { KeyedMutex } from '../shared/utils/KeyedMutex.js';

/** An estimate of the promises and closures that each queued event retains. */
const EVENT_OVERHEAD_BYTES = 1024;

export function estimateEventBytes(payload: object): number {
  return EVENT_OVERHEAD_BYTES + JSON.stringify(payload).length;
}

/**
 * Runs each device's events in order, and bounds their memory. Keyed by device, so that a new
 * connection neither overtakes the one it replaced nor starts with an empty queue.
 */
export class EventQueue {
  private readonly deviceMutex = new KeyedMutex();
  private readonly queuedBytesByDevice = new Map<string, number>();

  constructor(private readonly maxQueuedBytes: number) {}

  /** Returns false, without calling `handleEvent`, if the event would exceed `maxQueuedBytes`. */
  enqueueEvent(deviceId: string, payload: object, handleEvent: () => Promise<void>): boolean {
    const eventBytes = estimateEventBytes(payload);
    if (this.getQueuedBytes(deviceId) + eventBytes > this.maxQueuedBytes) return false;

    this.addQueuedBytes(deviceId, eventBytes);
    void this.deviceMutex.runExclusive(deviceId, async () => {
      try {
        await handleEvent();
      } finally {
        this.addQueuedBytes(deviceId, -eventBytes);
      }
    });
    return true;
  }

  waitForIdle(): Promise<void> {
    return this.deviceMutex.waitForIdle();
  }

  private getQueuedBytes(deviceId: string): number {
    return this.queuedBytesByDevice.get(deviceId) ?? 0;
  }

  private addQueuedBytes(deviceId: string, byteCount: number): void {
    const queuedBytes = this.getQueuedBytes(deviceId) + byteCount;
    if (queuedBytes > 0) this.queuedBytesByDevice.set(deviceId, queuedBytes);
    else this.queuedBytesByDevice.delete(deviceId);
  }
}
