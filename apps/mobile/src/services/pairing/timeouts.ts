/** From the creation of a code to the join. */
export const PAIRING_CODE_LIFETIME_MS = 10 * 60_000;

/** From the join to the first submitted secret. */
export const SECRET_ENTRY_TIMEOUT_MS = 10 * 60_000;

/** Between two steps of a comparison that has started. */
export const COMPARISON_IDLE_TIMEOUT_MS = 2 * 60_000;

/** For repeating a `room:join` whose reply was lost. */
export const JOIN_RETRY_TIMEOUT_MS = 10_000;

/** Between two attempts to store that the pairing is sealed. */
export const STORAGE_RETRY_DELAY_MS = 2_000;
