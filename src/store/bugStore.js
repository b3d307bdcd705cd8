import { create } from "zustand";

import { tellProblem } from "@/src/store/noticeStore";

const LIMIT = 10;

/** The app's own latest faults, as `{ at, error }`, for the command log. */
export const useBugStore = create(() => ({ bugs: [] }));

export const logBug = (error) =>
  useBugStore.setState(({ bugs }) => ({
    bugs: [...bugs, { at: Date.now(), error }].slice(-LIMIT),
  }));

/** For a fault outside drawing, which no error boundary catches. */
export function reportBug(error) {
  console.error(error);
  logBug(error);
  tellProblem("unexpected");
}
