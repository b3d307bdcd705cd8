import InventoryError from "@/src/utils/inventory/InventoryError";
import { readDraft } from "@/src/utils/monitors/draft";
import { tidy } from "@/src/utils/monitors/fields";

const BROKEN = { code: "brokenLink" };

const PARAMETERS = Object.entries({
  name: "name",
  ip: "host",
  port: "port",
  mac: "mac",
  group: "group",
  id: "deviceId",
  wake: "wakeAddress",
});

export function monitorLink(monitor) {
  const values = { ...monitor, mac: monitor.mac?.replace(/:/g, "") };
  const pairs = PARAMETERS.filter(([, field]) => values[field]).map(
    ([key, field]) => [key, String(values[field])],
  );
  const query = new URLSearchParams(pairs)
    .toString()
    .replace(/\+/g, "%20")
    // In a message, a last dot would be taken for the end of the sentence.
    .replace(/\.$/, "%2E");
  return `boardwand://monitor?${query}`;
}

/** True for broken links too, so that they get a message. */
export const isMonitorLink = (url) =>
  /^\s*boardwand:(?!\/*expo-development-client)/i.test(url ?? "");

function draftFrom(url) {
  const query = /^boardwand:\/*monitor\/?\?([^#]+)/i.exec(url.trim())?.[1];
  if (!query) return null;

  const parameters = new URLSearchParams(query.replace(/&amp;/g, "&"));
  const draft = {};
  for (const [key, field] of PARAMETERS) {
    const [text = "", ...repeats] = parameters.getAll(key).map(tidy);
    // U+FFFD is what is left of a letter whose escape was cut short.
    if (repeats.length > 0 || text.includes("\uFFFD")) return null;
    if (text) draft[field] = text;
  }
  return draft;
}

/** A link's monitor, validated as in the editor. Throws an InventoryError. */
export function readLink(url) {
  const { values } = readDraft(draftFrom(url) ?? {});
  if (!values) throw new InventoryError(BROKEN);
  return values;
}

/** The links in a pasted message, as `{ line, draft, problem }`. */
export const findLinks = (text) =>
  text.split("\n").flatMap((words, index) =>
    (words.match(/boardwand:\/[^\s<>"]*/gi) ?? []).map((url) => {
      const draft = draftFrom(url.replace(/[.,;!?)\]']{1,3}$/, ""));
      return {
        line: index + 1,
        draft: draft ?? {},
        problem: draft ? null : BROKEN,
      };
    }),
  );
