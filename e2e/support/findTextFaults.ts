/** Runs in the page. Describes each text that is clipped, overflows or breaks inside a word. */
export function findTextFaults(): string[] {
  const TOLERANCE_PX = 1;
  const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

  /** One rectangle for each line that the word is on. */
  function getWordRects(node: Text, start: number, length: number): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, start + length);
    const rects = [...range.getClientRects()];
    // The hyphen drawn for a preceding soft hyphen is reported as part of this word.
    return node.data[start - 1] === '\u00ad' ? rects.slice(-1) : rects;
  }

  /** Compares `textBox` with each box around it, up to the first that scrolls along that axis. */
  function isOutsideBox(node: Text, textBox: DOMRect): boolean {
    let checksWidth = true;
    let checksHeight = true;
    for (let element = node.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      if (style.display === 'contents') continue;
      if (style.overflowX === 'auto' || style.overflowX === 'scroll') checksWidth = false;
      if (style.overflowY === 'auto' || style.overflowY === 'scroll') checksHeight = false;
      // A preview of feed text ends with an ellipsis by design.
      if (style.webkitLineClamp !== 'none') checksHeight = false;

      const box = element.getBoundingClientRect();
      const excessWidth = Math.max(box.left - textBox.left, textBox.right - box.right);
      const excessHeight = Math.max(box.top - textBox.top, textBox.bottom - box.bottom);
      if (checksWidth && excessWidth > TOLERANCE_PX) return true;
      if (checksHeight && style.overflowY === 'hidden' && excessHeight > TOLERANCE_PX) return true;
    }
    return false;
  }

  const faults: string[] = [];
  const walker = document.createTreeWalker(document.getElementById('root')!, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement!;
    if (!node.data.trim() || element.closest('[aria-hidden=true]') || !element.checkVisibility())
      continue;
    for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
      const rects = getWordRects(node, index, word.length);
      if (new Set(rects.map(({ top }) => top)).size > 1) faults.push(`broken word: ${word}`);
      if (rects.some((rect) => isOutsideBox(node, rect)))
        faults.push(`clipped or overflowing: ${word}`);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  return faults;
}
