import { readMessageColumn, type ClientPair, type TestClient } from '../support';
import type { ConversationModel } from './ConversationModel';
import { corruptNextEnvelope, queuePhoto, queueText, waitForEmptyQueues } from './helpers';
import type { ChangeOperation, FaultOperation, Operation, SendOperation } from './operations';

function findTargetId(client: TestClient, offset: number): string | null {
  return readMessageColumn(client, 'id').at(-1 - offset) ?? null;
}

/** Resolves to the number of messages that it retried. */
async function retryFailedMessages({ device, conversation }: TestClient): Promise<number> {
  const query = "SELECT id FROM messages WHERE is_outgoing AND status = 'failed'";
  const rows = device.queryDatabase(query);
  for (const [id] of rows) await conversation.sender.retryMessage(String(id));
  return rows.length;
}

/** Applies each operation to a client, and each user action also to the model. */
export class OperationRunner {
  constructor(
    private readonly clients: ClientPair,
    private readonly model: ConversationModel,
  ) {}

  runOperation(operation: Operation): Promise<void> {
    switch (operation.type) {
      case 'send':
        return this.sendMessage(operation);
      case 'edit':
      case 'react':
      case 'delete':
        return this.changeMessage(operation);
      case 'synchronize':
        return this.synchronizeClients();
      default:
        return this.injectFault(operation);
    }
  }

  /** Connects both clients, and retries failed messages until everything is delivered. */
  async synchronizeClients(): Promise<void> {
    const clients = [this.clients.initiator, this.clients.joiner];
    for (const { device } of clients) device.isConnected.set(true);
    let retryCounts;
    do {
      await waitForEmptyQueues(...clients);
      retryCounts = await Promise.all(clients.map(retryFailedMessages));
    } while (retryCounts.some((count) => count > 0));
  }

  private async sendMessage({ role, kind, text, replyOffset }: SendOperation): Promise<void> {
    const client = this.clients[role];
    const replyToId = replyOffset === null ? null : findTargetId(client, replyOffset);
    await client.conversation.drafts.setReplyTarget(replyToId);
    const id = await (kind === 'text' ? queueText(client, text) : queuePhoto(client, text));
    this.model.addMessage(id, { author: role, kind, body: text, replyToId });
  }

  private async changeMessage(operation: ChangeOperation): Promise<void> {
    const { type, role, targetOffset, text, emoji } = operation;
    const id = findTargetId(this.clients[role], targetOffset);
    if (!id) return;

    const { actions } = this.clients[role].conversation;
    switch (type) {
      case 'edit':
        this.model.editText(role, id, text);
        return actions.editText(id, text);
      case 'react':
        this.model.setReaction(role, id, emoji);
        return actions.setReaction(id, emoji);
      case 'delete':
        this.model.deleteForBoth(role, id);
        return actions.deleteForBoth(id);
    }
  }

  private async injectFault({ type, role, packetFilter }: FaultOperation): Promise<void> {
    const client = this.clients[role];
    const { device, proxy } = client;
    switch (type) {
      case 'toggleNetwork':
        return device.isConnected.set(!device.isConnected.get());
      case 'losePacket':
        return void proxy.disconnectAtNext(packetFilter);
      case 'duplicate':
        return proxy.duplicateNext({ event: 'envelope:new' });
      case 'corrupt':
        return corruptNextEnvelope(client);
      case 'relaunch':
        return client.relaunch();
    }
  }
}
