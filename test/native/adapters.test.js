import { File, Paths } from "expo-file-system";

import { activity } from "./doubles/activity";
import { system } from "./doubles/system";

import { files } from "@/src/device/files";
import { links } from "@/src/device/links";
import { printer } from "@/src/device/printer";
import { sharing } from "@/src/device/sharing";

describe("files", () => {
  function pick(...file) {
    const picking = files.pick();
    system.pick("rooms.xlsx", ...file);
    return picking;
  }

  test("gives null when the user backs out", async () => {
    const picking = files.pick();
    system.close();
    expect(await picking).toBeNull();
  });

  test("offers every type of file, and copies none", async () => {
    await pick("");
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
    const picked = await pick([0x50, 0x4b, 0xff], 5_000_000_000);
    expect(picked).toMatchObject({ name: "rooms.xlsx", size: 5_000_000_000 });
    expect(read).not.toHaveBeenCalled();
    expect([...(await picked.bytes())]).toEqual([0x50, 0x4b, 0xff]);
  });

  test("measures a file whose provider gave no size", async () => {
    expect(await pick([1, 2, 3])).toMatchObject({ size: 3 });
  });
});

describe("sharing", () => {
  test("shares a file under its name, with nothing left of the last one", async () => {
    const csv = { name: "Science block.csv", mimeType: "text/csv" };
    for (const text of ["a longer, earlier export", "Hörsaal"]) {
      const shared = sharing.file({ ...csv, text });
      system.close();
      await shared;
    }

    const [uri, options] = system.shareFile.mock.lastCall;
    expect(uri).toBe(`${Paths.cache.uri}Science%20block.csv`);
    expect(options).toEqual({ mimeType: "text/csv" });
    expect(await new File(uri).text()).toBe("Hörsaal");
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
