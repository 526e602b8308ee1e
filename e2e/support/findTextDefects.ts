/**
 * Lists the text under `root` that leaves a container, overlaps other text or breaks inside a word.
 * Playwright serializes this function into the page, so it references nothing outside itself.
 */
export function findTextDefects(root: Element): string[] {
  const TOLERANCE_PX = 1.5;
  const ICON_GLYPH = /^\p{Private_Use}$/u;
  const UNSPACED_SCRIPT = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

  function getLineRects(node: Text, startOffset = 0, endOffset = node.length): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, startOffset);
    range.setEnd(node, endOffset);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function listWords(node: Text) {
    return [...node.data.matchAll(/[\p{L}\p{M}\p{N}]+(?:[.,]\p{N}+)*/gu)].map(
      ({ 0: text, index }) => ({
        text,
        rects: getLineRects(node, index, index + text.length),
      }),
    );
  }

  function findScrollView(element: Element | null): Element | null {
    if (!element || ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      return element;
    return findScrollView(element.parentElement);
  }

  function leavesContainer(element: Element, wordRects: DOMRect[]): boolean {
    const box = element.getBoundingClientRect();
    const scrollView = findScrollView(element);
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      if (getComputedStyle(ancestor).display === 'contents') continue;
      const isScrollable = ancestor.contains(scrollView);
      const bounds = ancestor.getBoundingClientRect();
      const horizontalExcess = Math.max(
        ...wordRects.flatMap((rect) => [bounds.left - rect.left, rect.right - bounds.right]),
      );
      const verticalExcess = isScrollable
        ? 0
        : Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
      if (Math.max(horizontalExcess, verticalExcess) > TOLERANCE_PX) return true;
    }
    return false;
  }

  /** A line's rectangle is taller than its glyphs, so a small vertical overlap is not a defect. */
  function areOverlapping(first: DOMRect, second: DOMRect): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE_PX && height > 2 * TOLERANCE_PX;
  }

  const texts = [...root.querySelectorAll('*')].flatMap((element) =>
    [...element.childNodes]
      .filter((node) => node instanceof Text)
      .filter((node) => !ICON_GLYPH.test(node.data) && getLineRects(node).length > 0)
      .map((node) => {
        const words = listWords(node);
        return { element, content: node.data, words, rects: words.flatMap((word) => word.rects) };
      }),
  );
  if (texts.length === 0) return ['no visible text'];

  return texts.flatMap(({ element, content, words, rects }, index) => {
    const brokenWords = words.filter((word) => {
      const tops = word.rects.map((rect) => rect.top);
      return (
        !UNSPACED_SCRIPT.test(word.text) && Math.max(...tops) - Math.min(...tops) > 2 * TOLERANCE_PX
      );
    });
    const overlappedTexts = texts
      .slice(index + 1)
      .filter((other) =>
        other.rects.some((otherRect) => rects.some((rect) => areOverlapping(rect, otherRect))),
      )
      // A scroll view clips its text, which therefore never overlaps text outside it.
      .filter((other) => findScrollView(other.element) === findScrollView(element));
    return [
      ...(leavesContainer(element, rects) ? [`overflow: ${content}`] : []),
      ...brokenWords.map((word) => `line break inside a word: ${word.text}`),
      ...overlappedTexts.map((other) => `overlap: ${content} | ${other.content}`),
    ];
  });
}
