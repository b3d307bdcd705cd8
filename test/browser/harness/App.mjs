import { expect } from "@playwright/test";

const THUMB = 20;

/** The app as a person meets it: controls by role and name, in the topmost sheet if one is open. */
export class App {
  #page;

  constructor(page) {
    this.#page = page;
  }

  get surface() {
    return this.#page
      .getByRole("main")
      .or(this.#page.getByRole("dialog"))
      .last();
  }

  /** The connection's status in the header. */
  get pill() {
    return this.#page
      .getByRole("status")
      .filter({ hasText: /^(Connected|Connecting|Disconnected)$/ });
  }

  #named = (role) => (name) =>
    this.surface.getByRole(role, { name, exact: true });

  button = this.#named("button");
  checkbox = this.#named("checkbox");
  field = this.#named("textbox");
  heading = this.#named("heading");
  radio = this.#named("radio");
  slider = this.#named("slider");
  switch = this.#named("switch");

  sheet(name) {
    return this.#page.getByRole("dialog", { name, exact: true });
  }

  /** Words anywhere in sight, a toast included. */
  text(text) {
    return this.#page.getByText(text).filter({ visible: true });
  }

  /** A monitor in the list, which is a checkbox while selecting. */
  row(name) {
    const start = new RegExp(`^${name} ·`);
    return this.button(start).or(this.checkbox(start));
  }

  /** Taps these buttons in turn. */
  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  /** Types into fields, by label. */
  async fill(texts) {
    for (const [label, text] of Object.entries(texts))
      await this.field(label).fill(text);
  }

  async select(...names) {
    await this.tap("Select");
    for (const name of names) await this.row(name).click();
  }

  /** Drags a slider to a value, and keeps the finger down. */
  async holdSlider(name, value) {
    const slider = this.slider(name);
    await expect(slider).toBeEnabled();
    await slider.hover();
    const { x, y, width, height } = await slider.boundingBox();
    await this.#page.mouse.down();
    await this.#page.mouse.move(
      Math.round(x + THUMB / 2 + ((width - THUMB) * value) / 100),
      y + height / 2,
      { steps: 5 },
    );
  }

  async drag(name, value) {
    await this.holdSlider(name, value);
    await this.#page.mouse.up();
  }

  async chooseFile(content) {
    const [chooser] = await Promise.all([
      this.#page.waitForEvent("filechooser"),
      this.tap("Choose file"),
    ]);
    await chooser.setFiles({
      name: "monitors.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(content),
    });
  }

  async expectText(...texts) {
    for (const text of texts)
      await expect(this.text(text).first()).toBeVisible();
  }

  expectLevel(name, value) {
    return expect(this.slider(name)).toHaveAttribute(
      "aria-valuenow",
      String(value),
    );
  }

  /** Waits until Control is connected to this room. */
  async expectRoom(name) {
    await expect(this.heading(name)).toBeVisible();
    await expect(this.pill).toHaveText("Connected");
  }
}
