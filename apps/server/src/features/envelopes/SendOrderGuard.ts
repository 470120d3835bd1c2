import type { ErrorCode } from '../../contract/common.js';
import { EventError, getErrorCode } from '../../shared/utils/errors.js';

const RETRYABLE_CODES: ErrorCode[] = ['rate_limited', 'unavailable'];

/**
 * Keeps one connection's pipelined envelopes in order. After a retryable error, every other
 * envelope gets the same error until the failed one is resent.
 */
export class SendOrderGuard {
  private failure?: { envelopeId: string; code: ErrorCode };

  async sendInOrder(envelopeId: string, send: () => Promise<void>): Promise<void> {
    if (this.failure && this.failure.envelopeId !== envelopeId) {
      throw new EventError(this.failure.code);
    }

    this.failure = undefined;
    try {
      await send();
    } catch (error) {
      const code = getErrorCode(error);
      if (RETRYABLE_CODES.includes(code)) this.failure = { envelopeId, code };
      throw error;
    }
  }

  /** For an envelope that an earlier attempt stored, which the client therefore will not resend. */
  clearFailure(envelopeId: string): void {
    if (this.failure?.envelopeId === envelopeId) this.failure = undefined;
  }
}
