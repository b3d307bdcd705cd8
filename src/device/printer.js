import { printAsync } from "expo-print";

export const printer = {
  /** Resolves when Android's print dialog opens, whatever the user then does. */
  print: (html) => printAsync({ html }),
};
