import { MAX_BYTES, MAX_UNZIPPED_BYTES } from "@/src/utils/inventory/limits";
import { openFile } from "@/src/utils/inventory/openFile";

import { addressNumber, imported, preview } from "./support";
import { workbook } from "./workbook.mjs";

const open = (content, more) =>
  openFile({
    name: "rooms.csv",
    size: content.length,
    bytes: async () => Uint8Array.from(content),
    ...more,
  });

const namesIn = (source, answers) =>
  imported(source, [], answers).map(({ name }) => name);

const TEXT = "Raum\tIP\r\nHörsaal\t10.0.5.1\r\n";

test.each([
  ["UTF-8", Buffer.from(TEXT)],
  ["UTF-8 with a mark", Buffer.from(`\uFEFF${TEXT}`)],
  ["UTF-16", Buffer.from(`\uFEFF${TEXT}`, "utf16le")],
  ["big-endian UTF-16", Buffer.from(`\uFEFF${TEXT}`, "utf16le").swap16()],
])("%s opens as it is", async (_, bytes) => {
  expect(namesIn(await open(bytes))).toEqual(["Hörsaal"]);
});

test("a Windows code page is asked for, with Western European first", async () => {
  const source = await open(Buffer.from("\xC7\xE0\xEB,10.0.5.1", "latin1"));
  const { subject, likely } = preview(source).question;
  expect([subject, likely[0]]).toEqual(["encoding", "windows-1252"]);
  expect(namesIn(source, { encoding: "windows-1252" })).toEqual(["Çàë"]);
  expect(namesIn(source, { encoding: "windows-1251" })).toEqual(["Зал"]);
  for (const encoding of likely)
    expect(namesIn(source, { encoding })).toHaveLength(1);
});

describe("a workbook", () => {
  const cover = [["Equipment, spring"]];
  const east = [
    ["Screens"],
    [],
    ["Nº", "Aula", "Dirección IP"],
    [7001, 204, "10.0.5.1"],
    [7002, "Música", "10.0.5.2"],
  ];
  const long = Array.from({ length: 6000 }, (_, n) => [
    `Room ${n}`,
    addressNumber(n),
  ]);

  test("is read from the sheet that has addresses", async () => {
    const source = await open(workbook({ cover, east }));
    expect(namesIn(source)).toEqual(["204", "Música"]);
    expect(preview(source).rows.map(({ line }) => line)).toEqual([1, 4, 5]);
  });

  test("with several such sheets asks which", async () => {
    const west = [["Gym", "10.0.6.1"]];
    const source = await open(workbook({ cover, east, west }));
    expect(preview(source)).toMatchObject({
      question: { subject: "sheet", likely: [0, 1] },
      sheets: [
        { name: "east", size: 2 },
        { name: "west", size: 1 },
      ],
    });
    expect(namesIn(source, { sheet: 1 })).toEqual(["Gym"]);
  });

  test("with a sheet of over 512 KB opens with no Worker", async () => {
    expect(globalThis.Worker).toBeUndefined();
    expect(preview(await open(workbook({ long }))).rows).toHaveLength(6000);
  });

  test.each([
    ["declares more than the bound", MAX_UNZIPPED_BYTES],
    ["inflates past what it declares", 100],
  ])("that %s is refused", async (_, size) => {
    const bytes = Buffer.from(workbook({ long }));
    bytes.writeUInt32LE(size, bytes.lastIndexOf("PK\x01\x02") + 24);
    await expect(open(bytes)).rejects.toThrow("workbookTooBig");
  });

  test("is refused for a value in its far corner, but not for a format there", async () => {
    const corner = (rest) =>
      workbook({ east, far: `<row r="90000"><c r="XFD90000"${rest}</row>` });
    await expect(open(corner("><v>1</v></c>"))).rejects.toThrow(
      "workbookTooBig",
    );
    expect(namesIn(await open(corner("/>")))).toHaveLength(2);
  });
});

test.each([
  ["UTF-16 without a mark", "unknownFormat", Buffer.from(TEXT, "utf16le")],
  ["a cut-off workbook", "unknownFormat", workbook({ a: [] }).slice(0, 200)],
  [
    "an old .xls",
    "unknownFormat",
    [0xd0, 0xcf, 0x11, 0xe0, ...Buffer.alloc(16)],
  ],
  ["a large file of unknown size", "tooBig", Buffer.alloc(MAX_BYTES + 1)],
])("refuses %s as %s", async (_, code, bytes) => {
  await expect(open(bytes, { size: 0 }).then(preview)).rejects.toMatchObject({
    problem: { code },
  });
});

test("a failed read is refused with its cause", async () => {
  const cause = new Error("gone");
  await expect(
    open([], { bytes: () => Promise.reject(cause) }),
  ).rejects.toMatchObject({
    problem: { code: "unreadable" },
    cause,
  });
});

test("refuses a large file without reading it", async () => {
  const bytes = jest.fn();
  await expect(open([], { size: MAX_BYTES + 1, bytes })).rejects.toThrow(
    "tooBig",
  );
  expect(bytes).not.toHaveBeenCalled();
});
