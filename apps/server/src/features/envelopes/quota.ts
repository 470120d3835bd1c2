import type { Limits } from '../../shared/config/limits.js';

/** The number of control envelopes of the maximum length that fit above the message quota. */
export const CONTROL_ENVELOPE_ALLOWANCE = 64;

/** The most that can be pending for one recipient, including the envelope being inserted. */
interface Quota {
  envelopeCount: number;
  byteCount: number;
}

/** `control` is higher, so that a pair can still unpair when messages have filled their quota. */
export function getQuotas(limits: Limits): { message: Quota; control: Quota } {
  const { maxPendingEnvelopes, maxPendingBytes, maxCiphertextLength } = limits;
  return {
    message: { envelopeCount: maxPendingEnvelopes, byteCount: maxPendingBytes },
    control: {
      envelopeCount: maxPendingEnvelopes + CONTROL_ENVELOPE_ALLOWANCE,
      byteCount: maxPendingBytes + CONTROL_ENVELOPE_ALLOWANCE * maxCiphertextLength,
    },
  };
}
