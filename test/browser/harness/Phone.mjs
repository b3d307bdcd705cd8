import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { previewLink } from "../../../dev/page/inventory.mjs";
import { Panel } from "../../../dev/simulator/Panel.mjs";

const KEYS = { monitors: "boardwand.monitors", prefs: "boardwand.prefs" };
// Storage leaves out the fields that have these values.
const BLANK_MONITOR = {
  port: 23,
  mac: null,
  group: null,
  deviceId: 0,
  wakeAddress: null,
  paced: false,
  inputs: {},
  note: null,
  starred: false,
  finding: null,
  lastUsedAt: null,
};
const BLANK_PREFS = {
  activeMonitorId: null,
  wolPort: 9,
  wolBroadcast: "255.255.255.255",
  appearance: "dark",
  language: null,
  subnetNoted: false,
  listHidden: false,
  keepScreenOn: false,
  presets: [],
};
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
   * `storage` holds raw text by key. `failing` is as for `failStorage`, and
   * `clock` puts the app's time in the test's hands.
   */
  async open({
    active,
    monitors = active && [active],
    prefs,
    storage,
    failing,
    clock,
    link,
  } = {}) {
    const records = (monitors ?? []).map((monitor) => this.#record(monitor));
    const activeMonitorId =
      records.find(({ name }) => name === active)?.id ?? null;
    if (active && !activeMonitorId)
      throw new Error(`"${active}" is not among the monitors`);

    const items = {
      ...(monitors && {
        [KEYS.monitors]: JSON.stringify({ version: 1, monitors: records }),
      }),
      ...((prefs || active) && {
        [KEYS.prefs]: JSON.stringify({ version: 1, activeMonitorId, ...prefs }),
      }),
      ...storage,
    };
    await this.#store(items, failing);
    if (clock) await this.#page.clock.install();
    const { url } = this.#stage;
    await this.#page.goto(link ? previewLink(url, link) : url);
    return records;
  }

  /** Opens a boardwand:// link while the app is running. */
  async openLink(link) {
    await this.#page.goto(previewLink(this.#stage.url, link));
  }

  /** What the app has saved: { monitors, prefs }, with the defaults filled in. */
  async stored() {
    const read = (key) =>
      this.#page.evaluate(
        (name) => JSON.parse(localStorage.getItem(name)),
        key,
      );
    const monitors = (await read(KEYS.monitors))?.monitors ?? [];
    return {
      monitors: monitors.map((monitor) => ({ ...BLANK_MONITOR, ...monitor })),
      prefs: { ...BLANK_PREFS, ...(await read(KEYS.prefs)) },
    };
  }

  /** Makes "getItem" or "setItem" throw from now on, or with null neither. */
  failStorage(method) {
    return this.#page.evaluate((name) => (window.failing = name), method);
  }

  /** The text of the file that `share` hands to the share sheet. */
  async sharedFile(share) {
    const [download] = await Promise.all([
      this.#page.waitForEvent("download"),
      share(),
    ]);
    return readFile(await download.path(), "utf8");
  }

  /** The HTML of the latest print job. */
  printed() {
    return this.#page.locator("#print-job").getAttribute("srcdoc");
  }

  clipboard() {
    return this.#page.evaluate(() => navigator.clipboard.readText());
  }

  /** Runs `act` while the app's timers stand still. It needs `clock`. */
  async withTimeStopped(act) {
    const { clock } = this.#page;
    const now = await this.#page.evaluate(() => Date.now());
    // A running clock would be past this moment before it could pause there.
    await clock.setFixedTime(now);
    await clock.pauseAt(now);
    await act();
    await clock.setSystemTime(now);
    await clock.resume();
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
  #store(items, failing) {
    return this.#page.addInitScript(
      ({ entries, origin, mark, broken }) => {
        if (location.origin !== origin || sessionStorage.getItem(mark)) return;
        sessionStorage.setItem(mark, "seeded");
        for (const [key, text] of entries) localStorage.setItem(key, text);
        window.failing = broken;
        for (const method of ["getItem", "setItem"]) {
          const real = Storage.prototype[method];
          Storage.prototype[method] = function (...details) {
            if (window.failing === method) throw new Error("Disk error");
            return real.apply(this, details);
          };
        }
      },
      {
        entries: Object.entries(items),
        origin: this.#stage.url,
        mark: randomUUID(),
        broken: failing,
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
      ...BLANK_MONITOR,
      id: randomUUID(),
      name,
      host,
      port,
      mac,
      group,
      deviceId,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      ...fields,
    };
  }
}
