import { nameKey } from "@/src/utils/monitors/fields";

const CHECKS = [
  { field: "host", inFile: "addressTwice", inList: "addressSaved" },
  { field: "mac", inFile: "macTwice", inList: "macSaved" },
];

/** Adds a problem to each entry that has the name of an earlier one. */
export function refuseRepeatedNames(entries) {
  const firstLines = new Map();
  return entries.map((entry) => {
    const key = nameKey(entry.name);
    if (!key || !firstLines.has(key)) {
      firstLines.set(key, entry.line);
      return entry;
    }
    const problem = { code: "nameTwice", line: firstLines.get(key) };
    return { ...entry, problems: [...entry.problems, problem] };
  });
}

function indexBy(field, owners) {
  const index = new Map();
  for (const owner of owners) {
    const value = owner.values?.[field];
    if (index.has(value)) index.get(value).push(owner);
    else if (value) index.set(value, [owner]);
  }
  return index;
}

/** Gives each row `warnings`: an address or MAC that another row or saved monitor has. */
export function withWarnings(rows, savedMonitors) {
  const owners = [...rows, ...savedMonitors.map((values) => ({ values }))];
  const checks = CHECKS.map((check) => ({
    ...check,
    index: indexBy(check.field, owners),
  }));

  return rows.map((row) => ({
    ...row,
    warnings: checks.flatMap(({ field, index, inFile, inList }) => {
      const value = row.values?.[field];
      const other = index
        .get(value)
        ?.find((owner) => owner !== row && owner.values !== row.saved);
      if (!other) return [];
      const {
        line,
        values: { name },
      } = other;
      return line
        ? { code: inFile, value, name, line }
        : { code: inList, value, name };
    }),
  }));
}
