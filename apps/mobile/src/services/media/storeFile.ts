import { base64 } from '@scure/base';
import { v4 as generateUuid } from 'uuid';

import { generateSymmetricKey } from '@/crypto';
import type { ByteReader } from '@/platform';
import type { Attachment, StoredFile } from '@/storage';

import { EncryptedFile, getFileDirectory } from '../attachments/EncryptedFile';
import { attachmentSchemas } from '../payloads/attachmentSchemas';
import type { MediaKind } from '../payloads/mediaLimits';
import type { ConversationContext } from '../shared/conversationContext';
import { assertSizeWithinLimit, MediaImportError } from './mediaError';

interface NewFile {
  kind: MediaKind;
  content: ByteReader;
  thumbnail?: Uint8Array;
  description: Omit<Attachment, 'fileSecret' | 'sizeBytes'>;
  /** Commits the message or draft that refers to the file. */
  saveReference: (file: StoredFile) => Promise<void>;
  signal?: AbortSignal;
}

function throwStorageFull(): never {
  throw new MediaImportError({ cause: 'storageFull' });
}

/** Encrypts a file into private storage under a new secret. A failure leaves nothing behind. */
export async function storeFile(
  context: ConversationContext,
  { kind, content, thumbnail, description, saveReference, signal }: NewFile,
): Promise<void> {
  assertSizeWithinLimit(kind, content.size);
  const attachment = attachmentSchemas[kind].parse({
    ...description,
    fileSecret: base64.encode(generateSymmetricKey()),
    sizeBytes: content.size,
  });
  const file = { id: generateUuid(), attachment };
  await context.database
    .runTransaction(({ orphanCandidates }) => orphanCandidates.insert(file.id))
    .catch(throwStorageFull);

  try {
    const encryptedFile = new EncryptedFile(context, file);
    if (thumbnail) await encryptedFile.writeThumbnail(thumbnail);
    await encryptedFile.writeContent(content, signal);
    await saveReference(file).catch(throwStorageFull);
  } catch (error) {
    await context.adapters.privateFiles.deleteDirectory(getFileDirectory(file.id));
    throw error;
  }
}
