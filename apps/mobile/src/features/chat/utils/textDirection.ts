import { findTextDirection, type TextDirection } from '@/shared/utils';

interface TextBlock {
  text: string;
  direction: TextDirection;
}

/** Groups consecutive lines of one direction. A line without letters joins the adjacent block. */
export function splitByDirection(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  let direction = findTextDirection(text) ?? 'ltr';

  for (const line of text.split('\n')) {
    direction = findTextDirection(line) ?? direction;
    const lastBlock = blocks.at(-1);
    if (lastBlock?.direction === direction) lastBlock.text += `\n${line}`;
    else blocks.push({ text: line, direction });
  }

  return blocks;
}
