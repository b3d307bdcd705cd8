import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { watchKeys } from "@/src/store/sessionStore";

/** Keeps these parameters polled while the screen is the visible one. */
export default function useWatchedKeys(keys) {
  useFocusEffect(useCallback(() => watchKeys(keys), [keys]));
}
