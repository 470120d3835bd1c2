import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { getPeerRole } from '@/crypto';
import { seed } from '@/crypto/__tests__/support/seed';
import { hasContent } from '@/services';

import { loadTimelineMessages } from '../media/helpers';
import { createPairedClients, setUpSharedRelay, type TestClient } from '../support';
import { ConversationModel } from './ConversationModel';
import { OperationRunner } from './OperationRunner';
import { operationArbitrary } from './operations';

const RUN_COUNT = 3;
const OPERATION_COUNT = 80;

// All runs share one test's timeout.
jest.setTimeout(RUN_COUNT * 60_000);

const relay = setUpSharedRelay();

/** Omits deletion markers, because a phone has none for a message that never reached it. */
async function loadContent(client: TestClient) {
  const { role } = client.conversation.pairing;
  const peerRole = getPeerRole(role);
  const messages = await loadTimelineMessages(client);
  return Object.fromEntries(
    messages.filter(hasContent).map((message) => [
      message.id,
      {
        author: message.isOutgoing ? role : peerRole,
        kind: message.kind,
        body: message.body,
        isEdited: message.textRevision > 0,
        quotedBody: message.quoted?.body ?? null,
        reactions: { [role]: message.ownReaction, [peerRole]: message.peerReaction },
      },
    ]),
  );
}

it('ends with the same content on both phones after random actions and faults', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, {
    minLength: OPERATION_COUNT,
    maxLength: OPERATION_COUNT,
  });
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const clients = await createPairedClients(relay);
    const model = new ConversationModel();
    const runner = new OperationRunner(clients, model);

    for (const operation of operations) {
      await runner.runOperation(operation);
      // Lets socket events interleave with the operations.
      await setImmediate();
    }
    await runner.synchronizeClients();

    expect(await loadContent(clients.initiator)).toEqual(model.getContent());
    expect(await loadContent(clients.joiner)).toEqual(model.getContent());
  });

  await fc.assert(property, { seed, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });
});
