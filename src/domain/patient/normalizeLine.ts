/** Zero-width spaces and direction marks, which text copied from messages and PDFs contains. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Removes invisible characters and outer whitespace, and collapses inner whitespace to one space. */
export function normalizeLine(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}
