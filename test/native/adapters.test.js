import { File, Paths } from "expo-file-system";

import { activity } from "./doubles/activity";
import { system } from "./doubles/system";

import { files } from "@/src/device/files";
import { links } from "@/src/device/links";
import { printer } from "@/src/device/printer";
import { sharing } from "@/src/device/sharing";

describe("files", () => {
  function offer(bytes, details) {
    const file = new File(Paths.document, "offered");
    file.create({ overwrite: true });
    file.write(Uint8Array.from(bytes));
    system.pickDocument.mockResolvedValueOnce({
      canceled: false,
      assets: [{ name: "rooms.xlsx", uri: file.uri, ...details }],
    });
  }

  test("gives null when the user backs out", async () => {
    expect(await files.pick()).toBeNull();
  });

  test("offers every type of file, and copies none", async () => {
    await files.pick();
    expect(system.pickDocument).toHaveBeenCalledWith(
      expect.objectContaining({
        type: ["*/*"],
        copyToCacheDirectory: false,
        multiple: false,
      }),
    );
  });

  test("gives the size without reading, and the exact bytes when asked", async () => {
    const read = jest.spyOn(File.prototype, "bytes");
    offer([0x50, 0x4b, 0xff], { size: 5_000_000_000 });
    const picked = await files.pick();
    expect(picked).toMatchObject({ name: "rooms.xlsx", size: 5_000_000_000 });
    expect(read).not.toHaveBeenCalled();
    expect([...(await picked.bytes())]).toEqual([0x50, 0x4b, 0xff]);
  });

  test("measures a file whose provider gave no size", async () => {
    offer([1, 2, 3], { size: null });
    expect(await files.pick()).toMatchObject({ size: 3 });
  });
});

describe("sharing", () => {
  test("shares a file under its name, with nothing left of the last one", async () => {
    const csv = { name: "Science block.csv", mimeType: "text/csv" };
    await sharing.file({ ...csv, text: "a longer, earlier export" });
    await sharing.file({ ...csv, text: "Hörsaal" });

    const [uri, options] = system.shareFile.mock.lastCall;
    expect(uri).toBe(`${Paths.cache.uri}Science%20block.csv`);
    expect(options).toEqual({ mimeType: "text/csv" });
    expect(await new File(uri).text()).toBe("Hörsaal");
  });

  test("reports a share sheet that would not open", async () => {
    system.shareFile.mockRejectedValueOnce(new Error("Failed to share"));
    await expect(
      sharing.file({ name: "a.csv", mimeType: "text/csv", text: "a" }),
    ).rejects.toThrow("Failed to share");
  });

  test("shares text as the message, the only part that Android sends", async () => {
    await sharing.text("boardwand://monitor");
    expect(system.shareText.mock.lastCall[0]).toEqual({
      message: "boardwand://monitor",
    });
  });
});

test("the printer hands its page to the print dialog", async () => {
  await printer.print("<h1>Room 4</h1>");
  expect(system.print).toHaveBeenCalledWith({ html: "<h1>Room 4</h1>" });
});

describe("links", () => {
  const ROOM_4 = "boardwand://monitor?name=Room%204";
  const LAB_1 = "boardwand://monitor?name=Lab%201";

  test("a start from the launcher has none", async () => {
    activity.create();
    expect(await links.initial()).toBeNull();
  });

  test("the link that started the app is given once", async () => {
    activity.create(ROOM_4);
    expect(await links.initial()).toBe(ROOM_4);
    expect(await links.initial()).toBeNull();
  });

  test("a link that revives an ended process wins over the task's first", async () => {
    activity.create(ROOM_4);
    activity.newIntent(LAB_1);
    expect(await links.initial()).toBe(LAB_1);
  });

  test("a link that comes while the app starts waits for its listener", async () => {
    await links.initial();
    activity.newIntent(LAB_1);
    const listener = jest.fn();
    links.subscribe(listener)();
    expect(listener.mock.calls).toEqual([[LAB_1]]);
  });

  test("a listener uses up each link until it leaves", async () => {
    const listener = jest.fn();
    const stop = links.subscribe(listener);
    activity.newIntent(ROOM_4);
    expect(await links.initial()).toBeNull();
    stop();
    activity.newIntent(LAB_1);
    expect(listener.mock.calls).toEqual([[ROOM_4]]);
  });
});
