import type { Message } from '@/services';

import { buildMessage } from '../../test-support/buildMessage';
import { listAvailableActions, type ActionName } from '../availableActions';

it.each<[string, Partial<Message>, ActionName[]]>([
  ['outgoing text', { isOutgoing: true }, ['reply', 'copy', 'edit', 'star', 'delete']],
  ['incoming text', {}, ['reply', 'copy', 'star', 'delete']],
  ['starred text', { isStarred: true }, ['reply', 'copy', 'unstar', 'delete']],
  ['a captioned photo', { kind: 'photo', isOutgoing: true }, ['reply', 'copy', 'star', 'delete']],
  ['a voice note', { kind: 'voice', body: null }, ['reply', 'star', 'delete']],
  ['a deleted message', { kind: 'deleted', body: null }, ['delete']],
  ['an unsupported message', { kind: 'unsupported' }, ['delete']],
])('lists the actions that apply to %s', (_description, overrides, expectedActions) => {
  expect(listAvailableActions(buildMessage(1, overrides), false)).toEqual(expectedActions);
});

it('lists only local actions in a read-only conversation', () => {
  const message = buildMessage(1, { isOutgoing: true });

  expect(listAvailableActions(message, true)).toEqual(['copy', 'star', 'delete']);
});
