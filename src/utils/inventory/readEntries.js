import InventoryError from "@/src/utils/inventory/InventoryError";
import { MAX_BYTES, TOO_BIG } from "@/src/utils/inventory/limits";
import { findLinks } from "@/src/utils/inventory/link";
import { readTable } from "@/src/utils/inventory/readTable";
import { SETTINGS } from "@/src/utils/inventory/settings";
import { readDraft } from "@/src/utils/monitors/draft";

// A table may have a column of links, so links count only where there is no table.
function findDrafts(text) {
  try {
    return readTable(text);
  } catch (error) {
    const links = error instanceof InventoryError ? findLinks(text) : [];
    if (links.length === 0) throw error;
    if (links.some(({ problem }) => !problem)) return links;
    throw new InventoryError(links[0].problem);
  }
}

function validate(draft) {
  const { values = {}, errors = {} } = readDraft(draft);
  const problems = Object.entries(errors).map(([field, error]) => ({
    code: "field",
    field,
    error,
    text: draft[field] ?? "",
  }));

  const given = hasPortInAddress(draft) ? { port: values.port } : {};
  for (const [field, text] of Object.entries(draft)) {
    given[field] = field in SETTINGS ? SETTINGS[field](text) : values[field];
    if (field in SETTINGS && given[field] === undefined) {
      problems.push({ code: "setting", field, text });
    }
  }
  if (!given.mac) delete given.macLearnt;
  return { given, problems };
}

const hasPortInAddress = ({ host = "" }) => /^[^:]*:\s*\d/.test(host);

/**
 * The monitors in a table or in links, as `{ line, name, given, problems }`. `given`
 * has the clean value of each field that was filled in, and no defaults.
 */
export function readEntries(text) {
  if (text.length > MAX_BYTES) throw new InventoryError(TOO_BIG);
  const drafts = findDrafts(
    text.replace(/\uFEFF/g, "").replace(/\r\r?\n|\r/g, "\n"),
  );
  if (drafts.length === 0) throw new InventoryError({ code: "empty" });

  return drafts.map(({ line, draft, problem }) => ({
    line,
    name: draft.name ?? "",
    ...(problem ? { given: {}, problems: [problem] } : validate(draft)),
  }));
}
