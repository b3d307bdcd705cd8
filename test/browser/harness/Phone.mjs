import { randomUUID } from "node:crypto";

import { previewLink } from "../../../dev/page/inventory.mjs";
import { Panel } from "../../../dev/simulator/Panel.mjs";

const KEYS = { monitors: "boardwand.monitors", prefs: "boardwand.prefs" };
const CREATED_AT = "2026-01-05T08:00:00.000Z";

/** Does to a Playwright page what a person or Android would do to the phone. */
export class Phone {
  #page;
  #stage;

  constructor(page, stage) {
    this.#page = page;
    this.#stage = stage;
  }

  /**
   * Launches the app, from a boardwand:// `link` if one is given, and resolves to the stored monitors.
   * Each of `monitors` is a panel, a panel's name, or a record's fields with an
   * optional `panel` to start from. `active` names the last-used one, and
   * `storage` holds raw text by key.
   */
  async open({
    active,
    monitors = active && [active],
    prefs,
    storage,
    link,
  } = {}) {
    const records = (monitors ?? []).map((monitor) => this.#record(monitor));
    const activeMonitorId =
      records.find(({ name }) => name === active)?.id ?? null;
    if (active && !activeMonitorId)
      throw new Error(`"${active}" is not among the monitors`);

    await this.#store({
      ...(monitors && {
        [KEYS.monitors]: JSON.stringify({ version: 1, monitors: records }),
      }),
      ...((prefs || active) && {
        [KEYS.prefs]: JSON.stringify({ version: 1, activeMonitorId, ...prefs }),
      }),
      ...storage,
    });
    const { url } = this.#stage;
    await this.#page.goto(link ? previewLink(url, link) : url);
    return records;
  }

  /** Opens a boardwand:// link while the app is running. */
  async openLink(link) {
    await this.#page.goto(previewLink(this.#stage.url, link));
  }

  /** What the app has saved: { monitors, prefs }. */
  async stored() {
    const read = (key) =>
      this.#page.evaluate(
        (name) => JSON.parse(localStorage.getItem(name)),
        key,
      );
    return {
      monitors: (await read(KEYS.monitors))?.monitors ?? [],
      prefs: (await read(KEYS.prefs)) ?? {},
    };
  }

  setWifi(on, phone) {
    this.#stage.network.setWifi(on, phone);
  }

  background() {
    return this.#setVisibility("hidden");
  }

  foreground() {
    return this.#setVisibility("visible");
  }

  // AppState follows the document's visibility, which a headless page never loses.
  #setVisibility(visibility) {
    return this.#page.evaluate((state) => {
      Object.defineProperties(document, {
        visibilityState: { value: state, configurable: true },
        hidden: { value: state === "hidden", configurable: true },
      });
      document.dispatchEvent(new Event("visibilitychange"));
    }, visibility);
  }

  // The script runs at every load. The mark keeps it from undoing what the app has saved since.
  #store(items) {
    return this.#page.addInitScript(
      ({ entries, origin, mark }) => {
        if (location.origin !== origin || sessionStorage.getItem(mark)) return;
        sessionStorage.setItem(mark, "seeded");
        for (const [key, text] of entries) localStorage.setItem(key, text);
      },
      {
        entries: Object.entries(items),
        origin: this.#stage.url,
        mark: randomUUID(),
      },
    );
  }

  #record(monitor) {
    const isPanel = typeof monitor === "string" || monitor instanceof Panel;
    const { panel = {}, ...fields } = isPanel ? { panel: monitor } : monitor;
    const {
      name,
      host,
      port = 23,
      mac = null,
      group = null,
      deviceId = 0,
    } = typeof panel === "string" ? this.#stage.school.panel(panel) : panel;
    return {
      id: randomUUID(),
      name,
      host,
      port,
      mac,
      group,
      deviceId,
      macLearnt: false,
      wakeAddress: null,
      paced: false,
      inputs: {},
      lastUsedAt: null,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      ...fields,
    };
  }
}
