import { File } from "expo-file-system";

import {
  destroyActivity,
  eventually,
  happen,
  launch,
  phone,
  pressBack,
  see,
  store,
  system,
  tap,
  topSheet,
} from "./harness";
import { workbook } from "../inventory/workbook.mjs";

const opened = () => eventually(() => expect(system.isOpen()).toBe(true));

async function chooseFile(...file) {
  await tap("Choose file");
  await opened();
  await happen(() => system.pick(...file));
}

async function sharedBy(button) {
  await tap(button);
  await opened();
  await happen(system.close);
  const [uri, { mimeType }] = system.shareFile.mock.lastCall;
  return { mimeType, text: await new File(uri).text() };
}

const wards = (length) =>
  Array.from({ length }, (_, index) => ({
    name: `Ward ${index + 1}`,
    host: `10.0.0.${index + 1}`,
  }));

test("as on Hermes, there is no Worker and TextDecoder knows only UTF-8", () => {
  expect(globalThis.Worker).toBeUndefined();
  expect(() => new TextDecoder("utf-16le")).toThrow("Unknown encoding");
});

describe("the file picker", () => {
  const TEXT = "Raum;IP\r\nHörsaal;192.168.1.61";
  const ROWS = TEXT.split("\r\n").map((line) => line.split(";"));

  async function expectImport() {
    await tap("Import 1 monitor");
    await see("Imported 1 monitor");
    await see("Hörsaal · 192.168.1.61:23");
  }

  beforeEach(async () => {
    await launch();
    await tap("Import");
  });

  test.each(["utf8", "utf16le"])("brings in %s text", async (encoding) => {
    await chooseFile("rooms.csv", Buffer.from(`\uFEFF${TEXT}`, encoding));
    await expectImport();
  });

  test("brings in a Windows code page, once the user names it", async () => {
    await chooseFile("rooms.csv", Buffer.from(TEXT, "latin1"));
    await tap("Western European");
    await expectImport();
  });

  test("brings in a workbook with a sheet that its reader would give to a Worker", async () => {
    const sheets = { Rooms: ROWS, Blank: " ".repeat(600_000) };
    await chooseFile("rooms.xlsx", workbook(sheets));
    await expectImport();
  });

  test("opens again after the user backs out, and after a video", async () => {
    await tap("Choose file");
    await happen(system.close);
    await chooseFile("assembly.mp4", TEXT, 3_000_000_000);
    await see(/^This is over 5 MB/);
    await chooseFile("rooms.csv", TEXT);
    await expectImport();
  });
});

describe("the share sheet", () => {
  beforeEach(async () => {
    store("Room 4", "Lab 1");
    await launch();
    await tap("Settings");
  });

  test("takes an export, then a set-up that fills a new phone", async () => {
    expect(await sharedBy("Export")).toEqual({
      mimeType: "text/csv",
      text: expect.stringContaining("Room 4,192.168.1.40,23,"),
    });
    const { text } = await sharedBy("Share set-up");

    await destroyActivity();
    phone.storage.reset();
    await launch();
    await tap("Import");
    await chooseFile("boardwand-setup.json", text);
    await tap("Import 2 monitors");
    await see("Lab 1 · 192.168.1.61:23");
  });

  test("that does not open is reported", async () => {
    system.shareFile.mockRejectedValueOnce(new Error("Failed to share"));
    await tap("Export");
    await see(/^Could not open the share sheet/);
  });
});

describe("the print dialog", () => {
  async function print(count) {
    store(...wards(count));
    await launch();
    await tap("Settings");
    await tap("Print room cards");
  }

  test("gets every card in one page, and the app goes on after it", async () => {
    await print(70);
    await opened();
    const [[{ html }]] = system.print.mock.calls;
    expect(html.match(/<svg /g)).toHaveLength(70);
    await happen(system.close);
    expect(topSheet()).toBeUndefined();
    await pressBack();
    await see(/^Ward 1 · /);
  });

  test("that does not open is reported", async () => {
    system.print.mockRejectedValueOnce(new Error("No WebView installed"));
    await print(1);
    await see(/^Could not start printing/);
  });
});
