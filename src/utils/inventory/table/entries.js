import {
  looksLikeMac,
  meansNothing,
  withoutClientType,
} from "@/src/utils/inventory/table/cells";
import { skipOlderLeases } from "@/src/utils/inventory/table/leases";

const FREE_TEXT = ["name", "group", "note"];
const PREFIX_OR_MASK = / ?\/ ?(\d\d?|255[\d.]+)$/;
const HOST_NAME = /^([\w-]+)((?:\.[a-z][\w-]*)*\.[a-z]{2,})\.?$/i;
const TOTAL =
  /^((sub|grand )?tota(l|ux)|(gesamt|zwischen)?summe|(ins)?gesamt|anzahl|count|suma?)\b/i;
const PART_OF_ADDRESS = /\b\d{1,3}(\.\d{1,3}){2}\b/;

function draftFrom(cells, fields, isOurs) {
  const draft = {};
  for (const [field, { chosen }] of fields) {
    const text = cells[chosen];
    const isLiteral = isOurs && FREE_TEXT.includes(field);
    if (text && (isLiteral || !meansNothing(text))) draft[field] = text;
  }
  if (draft.host) draft.host = draft.host.replace(PREFIX_OR_MASK, "");
  if (draft.mac && !isOurs) draft.mac = withoutClientType(draft.mac);
  return draft;
}

/** Titles, remarks, totals and repeated headers, as opposed to monitors with something wrong. */
function isNoMonitor({ line, cells, remark }, draft, { header, start, span }) {
  if (remark) return true;
  if (header?.cells.every((heading, at) => heading === (cells[at] ?? "")))
    return true;
  // A row with the wrong separator has its address in the middle of a cell.
  const isOfDevice = (cell) => /\d(\.\d+){3}/.test(cell) || looksLikeMac(cell);
  if (/\d\.\d/.test(draft.host) || cells.some(isOfDevice)) return false;
  if (line < start || Object.keys(draft).length === 0) return true;
  const isOutside = line < span[0] || line > span[1];
  const isPlainLine = cells.length === 1 && !PART_OF_ADDRESS.test(cells[0]);
  return (isOutside && isPlainLine) || TOTAL.test(cells.find(Boolean));
}

function problemOf({ line, cells, broken }, { header }) {
  if (broken) return { code: "brokenQuote", line };
  const spills = header && cells.slice(header.cells.length).some(Boolean);
  return spills ? { code: "extraCells" } : null;
}

/** Drops the domain from the host names, if all that have one have the same. */
function withoutSharedDomain(entries) {
  const names = entries.map(({ draft }) => HOST_NAME.exec(draft.name ?? ""));
  const domains = names.flatMap((name) => name?.[2].toLowerCase() ?? []);
  // One name with one dot, such as "St.Mary", is no host name.
  const isDomain = domains.length > 1 || domains[0]?.lastIndexOf(".") > 0;
  if (!isDomain || new Set(domains).size > 1) return entries;
  return entries.map((entry, index) =>
    names[index]
      ? { ...entry, draft: { ...entry.draft, name: names[index][1] } }
      : entry,
  );
}

/**
 * An entry for each row of a table, as `{ line, text, draft, problem, skipped }`. A draft has
 * the text of each field whose cell in the chosen column is filled in.
 */
export function entriesOf(table, choices) {
  const fields = Object.entries(choices).filter(
    ([, { chosen }]) => chosen !== null,
  );
  const entries = table.rows.map((row) => {
    const { line, cells } = row;
    const text = cells.filter(Boolean).join(", ");
    const draft = draftFrom(cells, fields, table.isOurs);
    return isNoMonitor(row, draft, table)
      ? { line, text, draft: {}, skipped: { code: "noMonitor" } }
      : { line, text, draft, problem: problemOf(row, table) };
  });
  return table.isOurs
    ? entries
    : skipOlderLeases(withoutSharedDomain(entries), table);
}
