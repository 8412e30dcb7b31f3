import type { Page } from 'playwright-core';

/** As the browser's own text size setting does. */
export const doubleTextSize = (page: Page) =>
  page.evaluate(() => void (document.documentElement.style.fontSize = '200%'));

/** Text that runs out of its box, or of any box around it. Words may end in an ellipsis by design; figures may not. */
export const clippedText = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
      .filter((element) => element.checkVisibility())
      .filter(
        (element) => getComputedStyle(element).textOverflow !== 'ellipsis' || /\d$/.test(element.innerText),
      )
      .filter((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { left, right } = range.getBoundingClientRect();
        for (let box = element.parentElement; box; box = box.parentElement) {
          const edges = box.getBoundingClientRect();
          if (edges.width > 0 && (left < edges.left - 8 || right > edges.right + 8)) return true;
        }
        return false;
      })
      .map((element) => element.innerText),
  );

/** Words that are split over two lines, for want of room. */
export const brokenWords = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      if (!text.parentElement!.checkVisibility()) continue;
      for (const { 0: word, index } of text.textContent!.matchAll(/[\p{L}\d]+/gu)) {
        const range = document.createRange();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1)
          broken.push(word);
      }
    }
    return broken;
  });
