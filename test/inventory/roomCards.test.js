import { monitorLink } from "@/src/utils/inventory/link";
import { roomCardsHtml } from "@/src/utils/inventory/roomCards";

import { scanCards } from "./scanCards";

// The entry that Metro bundles, where Jest would take Node's.
jest.mock("qrcode", () => jest.requireActual("qrcode/lib/browser"));

const words = { title: "<Cards>", help: "Scan & <go>", language: "fr" };
const monitors = [
  { name: "<b>Lab</b>", host: "10.0.5.1", port: 23 },
  { name: "é".repeat(40), host: "10.0.5.2", port: 4023, group: "North & <b>" },
];

test("each card's QR code is its monitor's link", async () => {
  const school = monitors.flatMap((monitor) =>
    Array.from({ length: 8 }, (_, index) => ({
      ...monitor,
      host: `10.${index}.5.${index}`,
    })),
  );
  const html = await roomCardsHtml(school, words);
  expect(scanCards(html)).toEqual(school.map(monitorLink));
});

test("shows the name, group and help as text, and not the address", async () => {
  const html = await roomCardsHtml(monitors, words);
  expect(html).toContain('lang="fr"');
  expect(html).toContain("&#60;b&#62;Lab");
  expect(html).toContain(">North &#38; ");
  expect(html).not.toContain("10.0.5.");
  expect(html).toContain("Scan &#38;");
  expect(html).not.toMatch(/<(b|go|Cards)>/);
});

test("many cards are made in batches, with progress, until cancelled", async () => {
  const many = Array(100).fill(monitors[0]);
  const job = new AbortController();
  const onProgress = jest.fn((done) => done === 30 && job.abort());
  const options = { onProgress, signal: job.signal };
  expect(await roomCardsHtml(many, words, options)).toBeNull();
  expect(onProgress.mock.calls).toEqual([[15], [30]]);
});
