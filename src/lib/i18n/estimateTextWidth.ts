/** Advance widths in em, rounded up. The first matching pattern applies. */
const CHARACTER_WIDTHS: readonly [pattern: RegExp, em: number][] = [
  [/[\u2066-\u2069]/, 0], // Directional isolates
  [/[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/, 0], // Thai combining marks
  [/[\s.,:'ijl]/, 0.3],
  [/[frt]/, 0.4],
  [/[mwMWжмфшщыюЖМФШЩЮ]/, 0.92],
  [/[\u0B80-\u0C7F]/, 0.85], // Tamil and Telugu
  [/[\u2E80-\uFFEF]/, 1], // Chinese, Japanese and Korean
  [/[A-ZА-ЯΑ-Ω]/, 0.74],
];
const DEFAULT_CHARACTER_WIDTH = 0.63;

/** Estimates the rendered width of `text`, for layout choices that precede the first frame. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    widthEm += match ? match[1] : DEFAULT_CHARACTER_WIDTH;
  }
  return widthEm * fontSize;
}

export function estimateLongestWordWidth(text: string, fontSize: number): number {
  return Math.max(...text.split(' ').map((word) => estimateTextWidth(word, fontSize)));
}
