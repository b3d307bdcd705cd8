import * as z from "zod/mini";

import { readInputsText } from "@/src/utils/inventory/inputSettings";
import { readDraft } from "@/src/utils/monitors/draft";

const FLAG = z.stringbool();

function readFlag(text) {
  const { success, data } = FLAG.safeParse(text);
  return success ? { value: data } : { error: "setting" };
}

/** Readers for what the editor has no field for. Each gives `{ value, warning }` or `{ error }`. */
const SETTINGS = { inputs: readInputsText, paced: readFlag, starred: readFlag };

const hasPortInAddress = ({ host = "" }) => /^[^:]*:\s*\d/.test(host);

/**
 * Holds an entry's draft to the editor's rules. `given` has the clean value of each field that
 * is filled in, and no defaults. It is null if there are `problems`, which `warnings` are not.
 */
export function readEntry(entry) {
  const { draft, problem, skipped } = entry;
  if (skipped || problem)
    return { entry, given: null, problems: [skipped ?? problem], warnings: [] };

  // A row needs no name, as it can be called after its address.
  const { values = {}, errors = {} } = readDraft({
    ...draft,
    name: draft.name || "?",
  });
  if (errors.note) {
    const rest = readEntry({ ...entry, draft: { ...draft, note: "" } });
    return { ...rest, warnings: [...rest.warnings, { code: "longNote" }] };
  }

  const problems = Object.entries(errors).map(([field, error]) => ({
    code: "field",
    field,
    error,
    text: draft[field] ?? "",
  }));
  const warnings = [];
  const given = hasPortInAddress(draft) ? { port: values.port } : {};
  for (const [field, text] of Object.entries(draft)) {
    if (!text) continue;
    const { value, error, warning } = SETTINGS[field]?.(text) ?? {
      value: values[field],
    };
    if (error) problems.push({ code: error, field, text });
    if (warning) warnings.push({ code: warning });
    if (value !== null) given[field] = value;
  }
  return {
    entry,
    given: problems.length > 0 ? null : given,
    problems,
    warnings,
  };
}
