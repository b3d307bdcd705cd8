import { AxeBuilder } from "@axe-core/playwright";

/** What axe finds, with every rule on. */
export async function axeFindings(page) {
  // The app has no frames, so axe needs no second page to join their results in.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

/** Words and controls that stick out of the window or of their own box. A row that scrolls sideways may hold more. */
export const overflowing = (surface) =>
  surface.evaluate((root) => {
    const inStrip = (node) =>
      root.contains(node) &&
      (getComputedStyle(node).overflowX === "auto" ||
        inStrip(node.parentElement));
    return [...root.querySelectorAll("[dir], [role], input")]
      .filter((node) => {
        const { left, right, width } = node.getBoundingClientRect();
        if (
          node.matches("[dir]:not(input, textarea)") &&
          node.scrollWidth > width + 1
        )
          return true;
        return inStrip(node)
          ? width > innerWidth
          : left < 0 || right > innerWidth;
      })
      .map((node) => node.ariaLabel ?? node.textContent);
  });

/** The controls that the Tab key does not come to. */
export async function beyondTheKeyboard(surface) {
  const missed = await surface.evaluateHandle((root) => {
    const roles = ["button", "checkbox", "radio", "slider", "switch"].map(
      (role) => `[role=${role}]`,
    );
    const controls = new Set(
      [...root.querySelectorAll(`input, textarea, ${roles}`)].filter(
        (node) => node.checkVisibility() && node.ariaDisabled !== "true",
      ),
    );
    root.addEventListener("focusin", ({ target }) => controls.delete(target));
    return controls;
  });
  const names = () =>
    missed.evaluate((controls) =>
      [...controls]
        .filter((node) => node.isConnected)
        .map((node) => node.ariaLabel ?? node.textContent),
    );

  // Each round makes up for stops that are no controls, such as the end of the page.
  let left = await names();
  for (let round = 0; round < 8 && left.length > 0; round += 1) {
    await Promise.all(left.map(() => surface.page().keyboard.press("Tab")));
    left = await names();
  }
  return left;
}

/** Words that break across two lines. */
export const brokenWords = (surface) =>
  surface.evaluate((root) => {
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const broken = [];
    while (texts.nextNode()) {
      const node = texts.currentNode;
      for (const { 0: word, index } of node.data.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = [...range.getClientRects()].map(({ top }) => top);
        if (new Set(lines).size > 1) broken.push(word);
      }
    }
    return broken;
  });

/** Whether all of a control is in the window, with nothing over its top or bottom edge. */
export const inReach = (control) =>
  control.evaluate((node) => {
    const { x, width, top, bottom } = node.getBoundingClientRect();
    return [top + 1, bottom - 1].every((y) =>
      node.contains(document.elementFromPoint(x + width / 2, y)),
    );
  });
