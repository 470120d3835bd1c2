import { atom } from 'nanostores';

import type { Message, MessageChange, Repositories } from '@/storage';

import { BackgroundWorker } from '../shared/BackgroundWorker';
import type { ConversationContext } from '../shared/conversationContext';
import { runOnAbort } from '../shared/runOnAbort';

export const PAGE_SIZE = 50;
/** A message this close to the window's edge has too few neighbours to be centred on screen. */
const EDGE_SIZE = 10;
/** Beyond this, a backlog stays in the store until the reader scrolls towards it. */
export const MAX_UNREAD_IN_WINDOW = 4 * PAGE_SIZE;
const END_OF_HISTORY = Number.MAX_SAFE_INTEGER;

export interface TimelineState {
  isLoaded: boolean;
  /** Oldest first. A message that has not changed keeps its object identity. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Where the unread marker goes. It outlasts reading, and an outgoing message removes it. */
  firstUnreadId: string | null;
  unreadCount: number;
}

async function readOlderPage({ history }: Repositories, beforeSequence: number) {
  const rows = await history.listBefore(beforeSequence, PAGE_SIZE + 1);
  return { olderMessages: rows.slice(-PAGE_SIZE), hasOlder: rows.length > PAGE_SIZE };
}

async function readNewerPage({ history }: Repositories, afterSequence: number) {
  const rows = await history.listAfter(afterSequence, PAGE_SIZE + 1);
  return { newerMessages: rows.slice(0, PAGE_SIZE), hasNewer: rows.length > PAGE_SIZE };
}

async function readWindowAround(repositories: Repositories, sequence: number) {
  const { olderMessages, hasOlder } = await readOlderPage(repositories, sequence);
  const { newerMessages, hasNewer } = await readNewerPage(repositories, sequence - 1);
  return { messages: [...olderMessages, ...newerMessages], hasOlder, hasNewer, isLoaded: true };
}

/** An outgoing message is always appended, so that its author sees it. */
function exceedsUnreadLimit(messages: Message[], changes: MessageChange[]): boolean {
  const insertions = changes.filter(({ type }) => type === 'inserted');
  if (insertions.length === 0 || insertions.some(({ message }) => message.isOutgoing)) return false;
  return messages.filter(({ readAt }) => readAt === null).length >= MAX_UNREAD_IN_WINDOW;
}

/** A contiguous window onto the history that follows every committed change. */
export class Timeline {
  readonly state = atom<TimelineState>({
    isLoaded: false,
    messages: [],
    hasOlder: false,
    hasNewer: false,
    firstUnreadId: null,
    unreadCount: 0,
  });

  private readonly unreadCounter: BackgroundWorker;
  /** When the reader last came back to the app, until the next message is inserted. */
  private returnedAt: number | null = null;

  constructor(private readonly context: ConversationContext) {
    this.unreadCounter = new BackgroundWorker(context, async () => {
      await this.loadState(async ({ history }) => ({ unreadCount: await history.countUnread() }));
      return false;
    });
  }

  start(): void {
    const { database, adapters, clock, stopSignal } = this.context;
    runOnAbort(stopSignal, [
      database.onMessagesChanged((changes) => this.applyChanges(changes)),
      adapters.appStateMonitor.visibility.subscribe((visibility) => {
        if (visibility !== 'background') this.returnedAt = clock.now();
      }),
    ]);
  }

  /** Loads the window around the first unread message, or the newest page when all are read. */
  open(): Promise<void> {
    return this.loadState(async (repositories) => {
      const firstUnread = await repositories.history.findFirstUnread();
      return {
        ...(await readWindowAround(repositories, firstUnread?.sequence ?? END_OF_HISTORY)),
        firstUnreadId: firstUnread?.id ?? null,
        unreadCount: await repositories.history.countUnread(),
      };
    });
  }

  showLatest(): Promise<void> {
    return this.loadState(async (repositories, { hasNewer }) =>
      hasNewer ? readWindowAround(repositories, END_OF_HISTORY) : {},
    );
  }

  /** Makes the window contain a message. Resolves to false when the message does not exist. */
  async showMessage(messageId: string): Promise<boolean> {
    const isTarget = ({ id }: Message) => id === messageId;
    await this.loadState(async (repositories, { messages, hasOlder, hasNewer }) => {
      const innerMessages = messages.slice(
        hasOlder ? EDGE_SIZE : 0,
        hasNewer ? -EDGE_SIZE : undefined,
      );
      const message = innerMessages.some(isTarget)
        ? null
        : await repositories.messages.findById(messageId);
      return message ? readWindowAround(repositories, message.sequence) : {};
    });
    return this.state.get().messages.some(isTarget);
  }

  loadOlder(): Promise<void> {
    return this.loadState(async (repositories, { messages }) => {
      const oldestSequence = messages[0]?.sequence ?? END_OF_HISTORY;
      const { olderMessages, hasOlder } = await readOlderPage(repositories, oldestSequence);
      if (olderMessages.length === 0) return { hasOlder };
      return { messages: [...olderMessages, ...messages], hasOlder };
    });
  }

  loadNewer(): Promise<void> {
    return this.loadState(async (repositories, { messages }) => {
      const newestSequence = messages.at(-1)?.sequence ?? 0;
      const { newerMessages, hasNewer } = await readNewerPage(repositories, newestSequence);
      if (newerMessages.length === 0) return { hasNewer };
      return { messages: [...messages, ...newerMessages], hasNewer };
    });
  }

  markRead(throughSequence: number): Promise<void> {
    const { database, clock } = this.context;
    return database.runTransaction(({ messages }) =>
      messages.markRead(throughSequence, clock.now()),
    );
  }

  /** Sets the state inside the transaction, so that no commit falls between reading and setting. */
  private loadState(
    readValues: (
      repositories: Repositories,
      state: TimelineState,
    ) => Promise<Partial<TimelineState>>,
  ): Promise<void> {
    return this.context.database.runTransaction(async (repositories) => {
      const state = this.state.get();
      this.state.set({ ...state, ...(await readValues(repositories, state)) });
    });
  }

  private applyChanges(changes: MessageChange[]): void {
    const state = this.state.get();
    if (!state.isLoaded) return;

    const hasNewer = state.hasNewer || exceedsUnreadLimit(state.messages, changes);
    const messagesById = new Map(state.messages.map((message) => [message.id, message]));
    for (const { type, message } of changes) {
      const isInWindow = type === 'inserted' ? !hasNewer : messagesById.has(message.id);
      if (type === 'deleted') messagesById.delete(message.id);
      else if (isInWindow) messagesById.set(message.id, message);
      if (!message.isOutgoing) this.unreadCounter.schedule();
    }
    const firstUnreadId = this.moveUnreadMarker(state, changes);
    this.state.set({ ...state, messages: [...messagesById.values()], hasNewer, firstUnreadId });
    // Deletions emptied the window. If this load fails, the next `open` repeats it.
    if (messagesById.size === 0 && (state.hasOlder || hasNewer)) this.open().catch(() => {});
  }

  /** Messages written during the reader's absence arrive only after the window has loaded. */
  private moveUnreadMarker(state: TimelineState, changes: MessageChange[]): string | null {
    let { firstUnreadId } = state;
    const hasUnreadBelowMarker = firstUnreadId !== null && state.unreadCount > 0;
    for (const { type, message } of changes) {
      if (type !== 'inserted' || message.kind === 'notice') continue;
      const wasWrittenDuringAbsence = message.createdAt < (this.returnedAt ?? 0);
      this.returnedAt = null;
      if (message.isOutgoing) firstUnreadId = null;
      else if (wasWrittenDuringAbsence && !hasUnreadBelowMarker) firstUnreadId = message.id;
    }
    return firstUnreadId;
  }
}
