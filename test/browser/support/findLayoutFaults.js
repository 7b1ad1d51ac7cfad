/**
 * Runs inside the page, so it refers to nothing outside itself. Returns one
 * description for each layout fault of the topmost layer. Only `truncatableText`
 * may be cut off, and only outside a banner or display.
 */
export function findLayoutFaults({ insets, settings, truncatableText }) {
  const TOLERANCE = 1.5;
  const overlay = document.querySelector(
    '[data-testid$="-display"], [data-testid$="-banner"]',
  );
  const root = overlay?.parentElement ?? document.body;
  const safeArea = {
    left: 0,
    right: innerWidth,
    top: insets.top,
    bottom: innerHeight - insets.bottom,
  };
  const faults = [];

  const isInside = (inner, outer) =>
    inner.left >= outer.left - TOLERANCE &&
    inner.right <= outer.right + TOLERANCE &&
    inner.top >= outer.top - TOLERANCE &&
    inner.bottom <= outer.bottom + TOLERANCE;

  const isOverlapping = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) >
      TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) >
      TOLERANCE;

  function reportOverlaps(boxes) {
    boxes.forEach((box, index) => {
      const other = boxes
        .slice(index + 1)
        .find(({ rect }) => isOverlapping(box.rect, rect));
      if (other) {
        faults.push(`${box.name} overlaps ${other.name}`);
      }
    });
  }

  function getMinSize(testId) {
    const isLargeStep = settings.fontStep >= 4;
    if (/^(home|phrase|most-used|answer)-/.test(testId)) {
      return isLargeStep ? 88 : 64;
    }
    if (/^(pain|letter|group)-/.test(testId)) {
      return isLargeStep ? 88 : 44;
    }
    if (/^(spell|suggestion)-/.test(testId)) {
      return isLargeStep ? 64 : 44;
    }
    return /^(toolbar|page|display)-/.test(testId) ? 64 : 48;
  }

  function checkControl(element) {
    const name = element.dataset.testid ?? element.ariaLabel;
    const rect = element.getBoundingClientRect();
    if (Math.min(rect.width, rect.height) < getMinSize(name) - 0.1) {
      faults.push(`${name} is only ${rect.width} x ${rect.height}`);
    }
    if (!isInside(rect, safeArea)) {
      faults.push(`${name} is outside the safe area`);
    }
    const mayBeInTopThird =
      !settings.oneHanded || name === 'settings-button' || element === overlay;
    if (!mayBeInTopThird && rect.top < innerHeight / 3) {
      faults.push(`${name} is in the top third`);
    }
    return { name, rect };
  }

  function isClipped(rect, element) {
    if (element === document.body) {
      return !isInside(rect, safeArea);
    }
    const isContainer =
      element.matches('button, [data-testid]') ||
      getComputedStyle(element).overflow !== 'visible';
    return (
      (isContainer && !isInside(rect, element.getBoundingClientRect())) ||
      isClipped(rect, element.parentElement)
    );
  }

  function checkWords(textNode) {
    const mayTruncate = !overlay && textNode.data === truncatableText;
    return [...textNode.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const rect = range.getBoundingClientRect();
      const name = `«${word}» in «${textNode.data}»`;
      if (rect.height > range.getClientRects()[0].height * 1.5) {
        faults.push(`${name} is broken across lines`);
      }
      if (!isClipped(rect, textNode.parentElement)) {
        return [{ name, rect }];
      }
      if (!mayTruncate) {
        faults.push(`${name} is clipped`);
      }
      return [];
    });
  }

  function listVisibleElements(parent) {
    return [...parent.children]
      .filter(element => element.ariaHidden !== 'true')
      .flatMap(element => [element, ...listVisibleElements(element)]);
  }

  const elements = listVisibleElements(root);
  const textNodes = elements
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE);
  reportOverlaps(
    elements.filter(element => element.matches('button')).map(checkControl),
  );
  reportOverlaps(textNodes.flatMap(checkWords));
  return faults;
}
