/** Splits `text` at `index`, or one code unit earlier where that would divide a surrogate pair. */
export function splitText(text: string, index: number): [head: string, rest: string] {
  const boundary = (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;
  return [text.slice(0, boundary), text.slice(boundary)];
}
