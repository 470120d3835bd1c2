export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
