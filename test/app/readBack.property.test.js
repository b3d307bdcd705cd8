import fc from "fast-check";

import { INPUTS } from "@/constants/inputs";
import { saveImport } from "@/src/store/inventoryActions";
import { saveMonitor } from "@/src/store/monitorActions";
import { useSavedStore } from "@/src/store/savedStore";
import { exportCsv, PORTABLE_FIELDS } from "@/src/utils/inventory/exportCsv";
import InventoryError from "@/src/utils/inventory/InventoryError";
import { readLink } from "@/src/utils/inventory/link";
import { previewImport } from "@/src/utils/inventory/previewImport";
import { writeSetup } from "@/src/utils/inventory/setupFile";
import { writeCsv } from "@/src/utils/inventory/writeCsv";
import { readDraft } from "@/src/utils/monitors/draft";

import { seeded } from "../monitor/properties";
import { launchWith, phoneStorage } from "./phoneStorage";

const text = fc.oneof(
  fc.constantFrom(
    "",
    " ",
    "Room 4",
    "ROOM 4",
    "=1+1",
    "a;=1+1;",
    "'",
    "2.10",
    "null",
    "\uFEFF",
    "\uD83D",
  ),
  fc.string({ unit: fc.constantFrom(..."'\"=+-@,;|\t\n a1\\{}") }),
  fc.string({ unit: "grapheme" }),
  fc.string({ unit: "binary" }),
);

/** Text as anyone might enter it, which the app may take or refuse. */
const drafts = fc.record({
  name: text,
  host: fc.oneof(
    fc.constantFrom("10.0.5.1", "010,000,005,002:4023"),
    fc.ipV4(),
  ),
  port: fc.constantFrom("", "23", "4023"),
  mac: fc.constantFrom(
    "",
    "",
    "02-aa-00-00-00-01",
    "020051100028",
    "0200.5e10.e028",
  ),
  group: text,
  note: text,
  deviceId: fc.constantFrom("", "0", "07"),
  wakeAddress: fc.oneof(fc.constant(""), fc.ipV4()),
  inputs: fc.dictionary(
    fc.constantFrom(...INPUTS.map(({ value }) => value)),
    fc.record({ name: text, shown: fc.boolean() }, { requiredKeys: [] }),
    { maxKeys: 3 },
  ),
  flag: fc.boolean(),
});

async function importText(source) {
  const { rows, ticked } = previewImport(
    { text: source },
    {},
    useSavedStore.getState(),
  );
  const outcome = await saveImport({
    rows: rows.filter((row) => ticked.has(row)),
    settings: [],
  });
  expect(outcome).toEqual({});
}

const WAYS_IN = {
  editor({ flag, ...draft }) {
    const { values } = readDraft(draft);
    return values && saveMonitor({ ...values, paced: flag });
  },
  async card({ name, host, port, mac, group, deviceId, wakeAddress }) {
    const query = new URLSearchParams({
      name,
      ip: host,
      port,
      mac,
      group,
      id: deviceId,
      wake: wakeAddress,
    });
    await saveMonitor(readLink(`boardwand://monitor?${query}`));
  },
  table: ({ name, host, port, mac, group, note, inputs, flag }) =>
    importText(
      writeCsv([
        [
          "name",
          "ip",
          "port",
          "mac",
          "group",
          "note",
          "input settings",
          "starred",
        ],
        [
          name,
          host,
          port,
          mac,
          group,
          note,
          JSON.stringify(inputs),
          flag ? "yes" : "",
        ],
      ]),
    ),
};

const portable = (monitors) =>
  monitors.map((monitor) => PORTABLE_FIELDS.map((field) => monitor[field]));

test("whatever the app accepts, it reads back equal after a restart, and after export and import", async () => {
  let accepted = 0;
  const entries = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(WAYS_IN)), drafts),
  );
  await fc.assert(
    fc.asyncProperty(entries, async (list) => {
      const storage = phoneStorage();
      await launchWith(storage);
      for (const [way, draft] of list) {
        try {
          await WAYS_IN[way](draft);
        } catch (error) {
          if (!(error instanceof InventoryError)) throw error;
        }
      }
      const { monitors, prefs } = useSavedStore.getState();
      fc.pre(monitors.length > 0);
      accepted += monitors.length;
      expect(await launchWith(storage)).toEqual({
        monitors,
        prefs,
        trouble: null,
      });

      for (const file of [
        exportCsv(monitors),
        exportCsv(monitors, { decimalSeparator: "," }),
        writeSetup(monitors, prefs),
      ]) {
        await launchWith(phoneStorage());
        await importText(Buffer.from(file).toString());
        expect(portable(useSavedStore.getState().monitors)).toEqual(
          portable(monitors),
        );
      }
    }),
    seeded(100),
  );
  expect(accepted).toBeGreaterThan(150);
});
