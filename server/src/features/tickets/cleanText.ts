/** Control characters other than tab and newline, unpaired surrogates, and overrides of the text direction. */
const unsafeCharacters = /[^\P{Control}\t\n]|[\p{Surrogate}\u202a-\u202e\u2066-\u2069]/gu;

/** Makes text from outside safe to store and to display. */
export function cleanText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(unsafeCharacters, '').trim();
}

export function cleanLine(text: string, maxLength: number): string {
  return cleanText(text.replace(/\s+/g, ' '), maxLength);
}
