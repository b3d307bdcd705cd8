/** Stands for a value that the monitor has not told. */
export const UNKNOWN = "—";
