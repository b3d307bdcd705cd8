import { create } from "zustand";

/** The latest passing message, as a key in the locales. */
export const useNoticeStore = create(() => ({ notice: null }));

/** `action` is a button beside the message: `{ key, onPress }`. */
export const tell = (key, values, action) =>
  useNoticeStore.setState({ notice: { key, values, action } });

export const tellFailure = (key, values) =>
  useNoticeStore.setState({ notice: { key, values, failed: true } });

export const problemKey = (code) => [`problem.${code}`, "problem.unexpected"];

export const tellProblem = (code) => tellFailure(problemKey(code));

export const dismissNotice = () => useNoticeStore.setState({ notice: null });
