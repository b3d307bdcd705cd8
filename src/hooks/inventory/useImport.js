import { getStringAsync } from "expo-clipboard";
import { useState } from "react";

import { reportBug } from "@/src/store/bugStore";
import { pickFile, saveImport } from "@/src/store/inventoryActions";
import { useSavedStore } from "@/src/store/savedStore";
import { nextFrame } from "@/src/utils/async/waits";
import InventoryError from "@/src/utils/inventory/InventoryError";
import { openFile } from "@/src/utils/inventory/openFile";
import { previewImport } from "@/src/utils/inventory/previewImport";

/** A fresh preview. A row that does what it did in the `earlier` one keeps the tick that it had. */
function previewOf(source, answers = {}, earlier = null) {
  // Against the same data as before, or an edit made since would become a change to undo.
  const saved = earlier?.preview.saved ?? useSavedStore.getState();
  const { ticked, ...preview } = previewImport(source, answers, saved);
  const before = new Map(earlier?.preview.rows.map((row) => [row.line, row]));
  for (const row of preview.rows) {
    const old = before.get(row.line);
    if (old?.kind === row.kind && old.saved?.id === row.saved?.id)
      ticked[earlier.ticked.has(old) ? "add" : "delete"](row);
  }
  return { preview: { ...preview, source, answers, saved }, ticked };
}

/**
 * An import's way from a source, through its `preview` or a `problem`, to `done`.
 * It is `busy` while it reads or saves.
 */
export default function useImport() {
  const [state, setState] = useState({});
  const [busy, setBusy] = useState(false);
  const { preview, ticked } = state;

  /** Goes on to the state that `work` gives. The spinner is drawn first, as the work blocks. */
  async function advance(work) {
    setBusy(true);
    try {
      await nextFrame();
      setState(await work());
    } catch (error) {
      if (error instanceof InventoryError) setState({ problem: error.problem });
      else reportBug(error);
    } finally {
      setBusy(false);
    }
  }

  const unreadable = () => setState({ problem: { code: "unreadable" } });
  const readText = (text) => advance(() => previewOf({ text }));
  const readFile = (file) =>
    file && advance(async () => previewOf(await openFile(file)));

  const answer = (subject, value) =>
    advance(() =>
      // Another sheet has other rows and columns.
      subject === "sheet"
        ? previewOf(preview.source, { sheet: value })
        : previewOf(
            preview.source,
            { ...preview.answers, [subject]: value },
            state,
          ),
    );

  async function save() {
    const isTicked = (row) => ticked.has(row);
    const { errors } = await saveImport({
      rows: preview.rows.filter(isTicked),
      settings: preview.settings.filter(isTicked),
    });
    return errors ? state : { done: true };
  }

  return {
    ...state,
    busy,
    readText,
    chooseFile: () => pickFile().then(readFile, unreadable),
    paste: () => getStringAsync().then(readText, unreadable),
    answer,
    /** Ticks the rows `on`, after it has unticked the rows `off`. */
    tick({ on = [], off = [] }) {
      const next = new Set(ticked);
      for (const row of off) next.delete(row);
      for (const row of on) next.add(row);
      setState({ preview, ticked: next });
    },
    confirm: () => advance(save),
    startOver: () => setState({}),
  };
}
