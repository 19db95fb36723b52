import { afterPaint } from './afterPaint';

const PAGES = '[role=main], [role=dialog]';

/** Where the focus was on each screen or dialog, for when it is in front again. */
const lastFocused = new WeakMap<Element, HTMLElement>();

const isUsable = (element?: Element | null): boolean =>
  Boolean(element?.getClientRects().length && !element.matches('body, :disabled'));

const usableIn = (area: ParentNode, selector: string): HTMLElement[] =>
  Array.from(area.querySelectorAll<HTMLElement>(selector)).filter(isUsable);

const ancestorsOf = ({ parentElement: parent }: Element): Element[] =>
  parent ? [parent, ...ancestorsOf(parent)] : [];

/**
 * Call it as something is pressed. If the focused control then goes, the focus moves to where it
 * last was on the page in front, or to the next thing to do, or to the nearest control.
 */
export function keepFocus(): void {
  const focused = document.activeElement as HTMLElement;
  const page = focused.closest(PAGES);
  if (page) lastFocused.set(page, focused);
  const around = ancestorsOf(focused);
  const preventScroll = !focused.matches(':focus-visible');

  afterPaint(() => {
    const front = !isUsable(document.activeElement) && usableIn(document, PAGES).at(-1);
    if (!front) return;
    const nearest = [...around.filter((area) => front.contains(area)), front].find(
      (area) => usableIn(area, 'button').length > 0
    );
    [
      lastFocused.get(front),
      ...usableIn(front, '[data-next-to-do]'),
      ...usableIn(nearest ?? front, 'button'),
    ]
      .find(isUsable)
      ?.focus({ preventScroll });
  });
}
