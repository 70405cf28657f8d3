const BEYOND_ASCII = /[^\0-\x7f]/;

/** Hermes crosses into Java for `normalize`, even for ASCII, so callers skip it when they can. */
export const isAscii = (text: string) => !BEYOND_ASCII.test(text);

/** One spelling for text that looks the same: composed, single-spaced and trimmed. */
export function tidyText(text: string): string {
  const spaced = text.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim();
  // Half a surrogate pair cannot be stored as UTF-8.
  return isAscii(spaced) ? spaced : spaced.replace(/\p{Cs}/gu, '\ufffd').normalize('NFC');
}

/** The form in which tidy names and tags are compared: `nameLower` and `labelLower`. */
export const lowerOf = (label: string) => label.toLowerCase();

export const lengthOf = (text: string) => Array.from(text).length;
