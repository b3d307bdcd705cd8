/**
 * The monitors whose input names are worth copying, one for each set of names.
 * The `selected` come first, and among equals the one that was edited last.
 */
export function inputSources(selected, monitors) {
  const lastEditedFirst = (list) =>
    [...list].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const named = (list) =>
    list.filter(({ inputs }) => Object.keys(inputs).length > 0);
  const sources = new Map();
  for (const monitor of [selected, monitors]
    .map(named)
    .flatMap(lastEditedFirst)) {
    const names = JSON.stringify(monitor.inputs);
    if (!sources.has(names)) sources.set(names, monitor);
  }
  return [...sources.values()];
}
