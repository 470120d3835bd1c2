import { countBy } from 'es-toolkit';

const STATUS_ORDER = ['queued', 'sent', 'delivered'];

export interface RecordedMessage {
  body: string;
  /** Null for a text. */
  photoDigest: string | null;
}

/** Message statuses by body. */
export type Statuses = Map<string, string>;

function findReordering(expected: RecordedMessage[], stored: RecordedMessage[]): string[] {
  const message = stored.find(({ body }, index) => body !== expected[index]?.body);
  return message ? [`"${message.body}" is out of order`] : [];
}

/** Compares what one client sent with what a client has stored of it. */
export function findHistoryViolations(
  expected: RecordedMessage[],
  stored: RecordedMessage[],
): string[] {
  const expectedDigests = new Map(expected.map(({ body, photoDigest }) => [body, photoDigest]));
  const storedCounts = countBy(stored, ({ body }) => body);
  const violations: string[] = [];
  for (const { body } of expected) {
    const count = storedCounts[body] ?? 0;
    if (count !== 1) violations.push(`"${body}" is stored ${count} times`);
  }
  for (const { body, photoDigest } of stored) {
    if (!expectedDigests.has(body)) violations.push(`"${body}" was never sent`);
    else if (expectedDigests.get(body) !== photoDigest)
      violations.push(`"${body}" has different photo bytes`);
  }
  if (violations.length > 0) return violations;

  // Texts overtake an upload by design, so each kind has its own order.
  const isText = ({ photoDigest }: RecordedMessage) => photoDigest === null;
  const isPhoto = ({ photoDigest }: RecordedMessage) => photoDigest !== null;
  return [isText, isPhoto].flatMap((isOfKind) =>
    findReordering(expected.filter(isOfKind), stored.filter(isOfKind)),
  );
}

/** `previous` and `current` are two samples of the sender's statuses. */
export function findStatusViolations(
  previous: Statuses,
  current: Statuses,
  recipient: Statuses,
): string[] {
  return [...current].flatMap(([body, status]) => {
    const previousStatus = previous.get(body) ?? 'queued';
    if (STATUS_ORDER.indexOf(status) < STATUS_ORDER.indexOf(previousStatus)) {
      return [`"${body}" changed from ${previousStatus} to ${status}`];
    }
    if (status === 'delivered' && recipient.get(body) !== 'delivered') {
      return [`"${body}" is delivered before the recipient has stored it`];
    }
    return [];
  });
}
