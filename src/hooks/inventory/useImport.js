import { useState } from "react";

import { importRows } from "@/src/store/inventoryActions";
import { useSavedStore } from "@/src/store/savedStore";
import { planImport } from "@/src/utils/inventory/planImport";

// What needs the user's attention comes first: among a thousand rows it would be missed.
const urgency = ({ kind, warnings }) =>
  [
    kind === "wrong",
    kind === "conflict",
    warnings.length > 0,
    kind === "changed",
    kind === "new",
    true,
  ].indexOf(true);

/** An import's way from some text, through its preview's `rows` or a `problem`, to `done`. */
export default function useImport() {
  const [state, setState] = useState({});

  async function preview(getText) {
    try {
      const text = await getText();
      if (text === null) return;
      const rows = planImport(text, useSavedStore.getState().monitors).sort(
        (a, b) => urgency(a) - urgency(b),
      );
      setState({ rows, ticked: new Set(rows.filter((row) => row.ticked)) });
    } catch (error) {
      setState({ problem: error.problem ?? { code: "unreadable" } });
    }
  }

  function tick(rows, on) {
    const ticked = new Set(state.ticked);
    for (const row of rows) ticked[on ? "add" : "delete"](row);
    setState({ ...state, ticked });
  }

  async function confirm() {
    const { errors } = await importRows(
      [...state.ticked].sort((a, b) => a.line - b.line),
    );
    if (!errors) setState({ done: true });
  }

  return { ...state, preview, tick, confirm, startOver: () => setState({}) };
}
