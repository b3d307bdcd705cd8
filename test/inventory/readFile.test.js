import { MAX_BYTES } from "@/src/utils/inventory/limits";
import { readFile } from "@/src/utils/inventory/readFile";

const file = (text, encoding, more) => {
  const bytes = Uint8Array.from(Buffer.from(text, encoding));
  return {
    name: "rooms.csv",
    size: bytes.length,
    bytes: async () => bytes,
    ...more,
  };
};

test("reads UTF-8 and drops its mark", async () => {
  expect(await readFile(file("\uFEFFCafé"))).toBe("Café");
});

test.each([
  ["Windows-1252", "notUtf8", file("Café,1", "latin1")],
  ["UTF-16", "notUtf8", file("\uFEFFname", "utf16le")],
  ["UTF-16 without a mark", "notUtf8", file("name", "utf16le")],
  ["a renamed .xlsx", "workbook", file("PK\x03\x04")],
  ["an old .xls", "workbook", file("\xD0\xCF\x11\xE0", "latin1")],
  [
    "a large workbook",
    "workbook",
    file("", "utf8", { name: "A.XLSX", size: 9e6 }),
  ],
  [
    "a large file of unknown size",
    "tooBig",
    file("x".repeat(MAX_BYTES + 1), "utf8", { size: undefined }),
  ],
  [
    "a failed read",
    "unreadable",
    file("", "utf8", { bytes: () => Promise.reject(new Error("gone")) }),
  ],
])("refuses %s as %s", async (_, code, picked) => {
  await expect(readFile(picked)).rejects.toMatchObject({ problem: { code } });
});

test("refuses a large file without reading it", async () => {
  const bytes = jest.fn();
  await expect(
    readFile({ name: "a.csv", size: MAX_BYTES + 1, bytes }),
  ).rejects.toThrow("tooBig");
  expect(bytes).not.toHaveBeenCalled();
});
