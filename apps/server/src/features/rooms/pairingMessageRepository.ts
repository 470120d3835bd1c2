import { and, eq, inArray, ne } from 'drizzle-orm';

import type { PairingMessage } from '../../contract/rooms.js';
import type { Database } from '../../shared/database/client.js';
import { pairingMessages } from '../../shared/database/schema.js';
import type { Member } from './repository.js';

/** Returns false if the sender has already stored this `stepIndex`. */
export async function insertPairingMessage(
  database: Database,
  sender: Member,
  message: PairingMessage,
): Promise<boolean> {
  const { rowCount } = await database
    .insert(pairingMessages)
    .values({ ...message, senderRole: sender.role })
    .onConflictDoNothing();
  return rowCount === 1;
}

export function listPairingMessages(
  database: Database,
  recipient: Member,
): Promise<PairingMessage[]> {
  const { roomId, senderRole, stepIndex, payload } = pairingMessages;
  return database
    .select({ roomId, stepIndex, payload })
    .from(pairingMessages)
    .where(and(eq(roomId, recipient.roomId), ne(senderRole, recipient.role)))
    .orderBy(stepIndex);
}

export async function deletePairingMessages(database: Database, roomIds: string[]): Promise<void> {
  await database.delete(pairingMessages).where(inArray(pairingMessages.roomId, roomIds));
}
