/** Runs in the page: what is wrong with the picture's cells and notes. */
export function pictureFaults(picture) {
  const frame = picture.getBoundingClientRect();
  const parts = [...picture.querySelectorAll('[data-testid]')].filter(({ dataset }) =>
    /^(node|ladder|split)-/.test(dataset.testid)
  );
  const boxes = parts.map((el) => ({ el, box: el.getBoundingClientRect() }));
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5;
  return boxes.flatMap(({ el, box }, index) => {
    const number = el.querySelector('[dir]') ?? el;
    const small =
      el.dataset.testid !== 'split-reason' && parseFloat(getComputedStyle(number).fontSize) < 14;
    const clipped =
      box.left < frame.left ||
      box.right > frame.right ||
      box.top < frame.top ||
      box.bottom > frame.bottom;
    const crowded = boxes.slice(index + 1).some((other) => overlap(box, other.box));
    return small || clipped || crowded ? [{ text: el.textContent, small, clipped, crowded }] : [];
  });
}

/** Runs in the page: gathers an attribute of what `selector` matches, in every frame from now on. */
export function watchFrames({ selector, attribute }) {
  window.seen = [];
  const look = () => {
    const found = [...document.querySelectorAll(selector)];
    window.seen.push(found.map((el) => el.getAttribute(attribute)).join());
    requestAnimationFrame(look);
  };
  look();
}
