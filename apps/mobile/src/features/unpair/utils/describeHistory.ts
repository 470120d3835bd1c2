interface HistoryCounts {
  /** Includes `mediaCount`. */
  messageCount: number;
  mediaCount: number;
}

export function describeHistory({ messageCount, mediaCount }: HistoryCounts): string {
  if (messageCount === 0) return 'The conversation is empty.';
  if (messageCount === 1) return 'The one message between you.';

  const messages = `${messageCount.toLocaleString()} messages`;
  if (mediaCount === 0) return `The ${messages} between you.`;
  if (mediaCount === 1) return `${messages}, including one photo, video or voice note.`;
  return `${messages}, including ${mediaCount.toLocaleString()} photos, videos and voice notes.`;
}
