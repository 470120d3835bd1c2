/** Seeds fast-check's inputs. Keys and nonces still come from the system's random generator. */
export const seed = 20_270_109;
