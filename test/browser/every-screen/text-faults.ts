/** Runs in the page. Lists visible text that overflows, is clipped, breaks inside a word or is a raw key. */
export function listTextFaults() {
  const TOLERANCE_PX = 1;

  function getRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function overflowsAncestor(element, rect) {
    const box = element.getBoundingClientRect();
    const { display, overflowY } = getComputedStyle(element);
    const isOutside = rect.left < box.left - TOLERANCE_PX || rect.right > box.right + TOLERANCE_PX;
    if (display !== 'contents' && isOutside) return true;
    if (overflowY === 'auto') return false;
    if (overflowY === 'hidden' && rect.top > box.bottom) return true;
    return element.parentElement !== null && overflowsAncestor(element.parentElement, rect);
  }

  function findFault(node) {
    // A line may break after a hyphen, a soft hyphen, a dash or a slash.
    const words = [...node.data.matchAll(/[^\s\u00ad/–-]+/g)];
    const rectsByWord = words.map(({ 0: word, index }) =>
      getRects(node, index, index + word.length),
    );
    if (/{{|^[a-z]\w+(\.\w+){2,}$/.test(node.data)) return 'is not translated';
    if (rectsByWord.flat().some((rect) => overflowsAncestor(node.parentElement, rect)))
      return 'overflows';
    const isBroken = (rects, index) =>
      node.data[words[index].index - 1] !== '\u00ad' &&
      rects.at(-1)?.top > rects[0]?.top + rects[0]?.height / 2;
    return rectsByWord.some(isBroken) ? 'breaks inside a word' : null;
  }

  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    // Place labels run off the edge of a map by design.
    const isChecked =
      node.parentElement.checkVisibility() &&
      !node.parentElement.closest('[data-testid="map"] [aria-hidden]');
    const fault = isChecked && findFault(node);
    if (fault) faults.push(`"${node.data}" ${fault}`);
  }
  for (const input of document.querySelectorAll('input[inputmode="decimal"]')) {
    if (input.scrollWidth > input.clientWidth + TOLERANCE_PX)
      faults.push(`"${input.value}" is clipped in its input`);
  }
  return faults;
}
