const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** From `room:create` to `room:join`. */
export const JOIN_TIMEOUT_MS = 10 * MINUTE_MS;
/** From `room:join` to the first `pair:msg`, while both users type the secret. */
export const FIRST_STEP_TIMEOUT_MS = 10 * MINUTE_MS;
/** Between two steps of a comparison that has started. */
export const COMPARISON_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

/** From storing an envelope for a connected recipient to notifying it by push. */
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 5_000;
/** With Node's default of 5 seconds, a busy client can reuse an HTTP connection as it closes. */
export const KEEP_ALIVE_TIMEOUT_MS = 75_000;
export const PUSH_REQUEST_TIMEOUT_MS = 10_000;
/** The maximum age of an envelope for which a starting process sends a missed notification. */
export const PUSH_RECOVERY_WINDOW_MS = HOUR_MS;

export const ACKNOWLEDGEMENT_CHECK_INTERVAL_MS = 500;
export const EXPIRY_INTERVAL_MS = 5_000;
/** The longest delay of a delivery whose signal or database reply was lost. */
export const RECONCILIATION_INTERVAL_MS = 5_000;

export const CODE_HASH_RETENTION_MS = HOUR_MS;
export const FAILED_ROOM_RETENTION_MS = HOUR_MS;
/** From the latest chunk of an attachment that no envelope names. */
export const UNSENT_ATTACHMENT_RETENTION_MS = DAY_MS;
export const ENVELOPE_RETENTION_MS = 30 * DAY_MS;
export const INACTIVE_DEVICE_RETENTION_MS = 365 * DAY_MS;
