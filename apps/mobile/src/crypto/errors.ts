/** Well-formed input failed a cryptographic check: a wrong key, altered bytes or a failed proof. */
export class AuthenticationError extends Error {
  override readonly name = 'AuthenticationError';
}

/** Input has an unexpected length or header, or holds a value outside its permitted range. */
export class MalformedDataError extends Error {
  override readonly name = 'MalformedDataError';
}

/** Runs a library call on untrusted input, and converts what it throws to MalformedDataError. */
export function rethrowAsMalformed<T>(message: string, operation: () => T): T {
  try {
    return operation();
  } catch (cause) {
    throw new MalformedDataError(message, { cause });
  }
}
