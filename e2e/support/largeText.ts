/**
 * Runs in the page. A browser has no setting that enlarges text alone, so this does it as a
 * phone would: except in pictures and title bars, whose text is marked with how far it may grow.
 */
export function enlargeText(scale = 2) {
  const enlarge = () => {
    for (const el of document.querySelectorAll('[style*="font-size"]')) {
      if (el.closest('svg') || el.dataset.enlarged === el.style.fontSize) continue;
      el.style.fontSize = `${Math.min(el.dataset.mostGrowth ?? scale, scale) * parseFloat(el.style.fontSize)}px`;
      el.dataset.enlarged = el.style.fontSize;
    }
  };
  const changes = { subtree: true, childList: true, attributeFilter: ['style'] };
  new MutationObserver(enlarge).observe(document, changes);
}

/** Runs in the page: the words that break in two, or spill out of their control or the screen. */
export function cutOffText() {
  const scrollsSideways = (el) =>
    el && (getComputedStyle(el).overflowX === 'auto' || scrollsSideways(el.parentElement));
  const faults = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const el = texts.currentNode.parentElement.closest('div[dir], button[dir], h1, h2');
    if (!(el?.offsetWidth > 1) || scrollsSideways(el)) continue;
    const box = (el.closest('button, [role=tab], [role=radio]') ?? el).getBoundingClientRect();
    // A parent's label can be one word too long for any line.
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/\b\w{1,15}\b/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const { left, right, bottom } = range.getBoundingClientRect();
      const spills =
        left < Math.max(0, box.left - 1) ||
        right > Math.min(innerWidth, box.right + 1) ||
        bottom > box.bottom + 1;
      if (spills || range.getClientRects().length > 1) faults.push(`cut off: ${word}`);
    }
  }
  return faults;
}
