import { buildMessage } from '../../test-support/buildMessage';
import { isEmojiOnlyMessage } from '../emojiOnly';

it.each([
  ['one emoji', '❤️'],
  ['three emoji with spaces', '😂 😂 😂'],
  ['three ZWJ sequences', '👨‍👩‍👧‍👦🏳️‍🌈👩🏽‍🚀'],
  ['three flags', '🇵🇹🇯🇵🇲🇦'],
  ['three skin tones', '👍🏻👍🏽👍🏿'],
  ['three keycaps', '1️⃣2️⃣#️⃣'],
  ['a redundant variation selector', '😂\uFE0F'],
])('accepts %s', (_description, body) => {
  expect(isEmojiOnlyMessage(buildMessage(1, { body }))).toBe(true);
});

it.each(['😂😂😂😂', '123', '#', '*', 'ok 👍', '👍!', ''])('rejects "%s"', (body) => {
  expect(isEmojiOnlyMessage(buildMessage(1, { body }))).toBe(false);
});

it('rejects a reply', () => {
  expect(isEmojiOnlyMessage(buildMessage(2, { body: '❤️', replyToId: 'message-1' }))).toBe(false);
});

it('rejects a caption', () => {
  expect(isEmojiOnlyMessage(buildMessage(1, { body: '❤️', kind: 'photo' }))).toBe(false);
});
