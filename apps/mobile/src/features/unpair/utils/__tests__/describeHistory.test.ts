import { describeHistory } from '../describeHistory';

describe('describeHistory', () => {
  it.each([
    [0, 0, 'The conversation is empty.'],
    [1, 1, 'The one message between you.'],
    [3, 0, 'The 3 messages between you.'],
    [3, 1, '3 messages, including one photo, video or voice note.'],
    [418, 312, '418 messages, including 312 photos, videos and voice notes.'],
  ])('describes %i messages of which %i have media', (messageCount, mediaCount, expected) => {
    expect(describeHistory({ messageCount, mediaCount })).toBe(expected);
  });
});
