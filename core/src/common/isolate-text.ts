/** The Unicode blocks from Hebrew to Arabic Extended-A. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps a user's right-to-left text from reordering the English sentence around it. */
export function isolateText(text: string): string {
  if (!RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  // Browsers look inside an isolate when they choose a paragraph's direction, so a mark comes first.
  return LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}
