import { create } from "zustand";

/** The latest passing message, as a key in the locales. */
export const useNoticeStore = create(() => ({ notice: null }));

export const tell = (key, values) =>
  useNoticeStore.setState({ notice: { key, values } });

export const tellFailure = (key, values) =>
  useNoticeStore.setState({ notice: { key, values, failed: true } });

export const problemKey = (code) => [`problem.${code}`, "problem.unexpected"];

export const tellProblem = (code) => tellFailure(problemKey(code));
