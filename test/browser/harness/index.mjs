import { test as base, expect } from "@playwright/test";

import { App } from "./App.mjs";
import { Phone } from "./Phone.mjs";
import { startStage } from "./stage.mjs";

export { expect };

/** Playwright's `test`, where each test has a phone and a school to itself. */
export const test = base.extend({
  schoolOptions: [{ replyMs: 5, bootMs: 1000 }, { option: true }],

  async stage({ schoolOptions }, provide) {
    const stage = await startStage(process.env.BOARDWAND_EXPORT, schoolOptions);
    await provide(stage);
    await stage.stop();
  },

  // Also makes the stage outlive the browser context, which depends on this.
  baseURL: ({ stage }, provide) => provide(stage.url),
  school: ({ stage }, provide) => provide(stage.school),
  phone: ({ page, stage }, provide) => provide(new Phone(page, stage)),
  app: ({ page }, provide) => provide(new App(page)),

  // A test that expects an error takes it out of this list.
  pageErrors: [
    async ({ context }, provide) => {
      const errors = [];
      context.on("weberror", (event) =>
        errors.push(event.error().stack || String(event.error())),
      );
      context.on("console", (message) => {
        if (message.type() === "error")
          errors.push(`${message.text()} (${message.location().url})`);
      });
      await provide(errors);
      expect(errors, "errors in the page").toEqual([]);
    },
    { auto: true },
  ],
});
