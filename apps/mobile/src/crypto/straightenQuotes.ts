/** Keyboards substitute typographic quotes depending on platform, language and field type. */
export function straightenQuotes(text: string): string {
  return text.replace(/[‘’‚‛]/g, "'").replace(/[“”„‟«»]/g, '"');
}
