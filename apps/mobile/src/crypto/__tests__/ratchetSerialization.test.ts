import { MalformedDataError, parseRatchetState, serializeRatchetState } from '..';
import { createParties } from './support/parties';

function createStateWithSkippedKeys(skippedKeyCount: number) {
  const { initiator, joiner } = createParties();
  initiator.discardEnvelopes(skippedKeyCount);
  joiner.decryptText(initiator.encryptText('hi'));
  return joiner.ratchetState;
}

describe('ratchet state serialization', () => {
  const text = serializeRatchetState(createStateWithSkippedKeys(2));

  it.each([
    ['both chains', createParties().initiator.ratchetState],
    ['no receiving chain', createParties().joiner.ratchetState],
    ['no sending chain', createStateWithSkippedKeys(0)],
    ['skipped keys', createStateWithSkippedKeys(3)],
  ])('round-trips a state with %s', (_description, state) => {
    expect(parseRatchetState(serializeRatchetState(state))).toEqual(state);
  });

  it.each([
    ['empty text', ''],
    ['truncated JSON', text.slice(0, 50)],
    ['an unknown version', text.replace('"version":1', '"version":2')],
    ['a key of the wrong length', text.replace('"rootKey":"', '"rootKey":"AAAA')],
    ['a key that is not base64', text.replace('"rootKey":"', '"rootKey":"!')],
    ['a negative index', text.replace('"nextIndex":3', '"nextIndex":-3')],
    ['a state with neither chain', text.replace(/"receivingChain":{.*?}/, '"receivingChain":null')],
    ['a truncated skipped key', text.slice(0, -1)],
  ])('rejects %s', (_description, invalidText) => {
    expect(() => parseRatchetState(invalidText)).toThrow(MalformedDataError);
  });
});
