import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { toControl } from "@/src/hooks/navigation/stackChanges";

/** Gives a function that shows a monitor: in Control, or as another of the stack changes says. */
export default function useOpenMonitor(change = toControl) {
  const navigation = useNavigation();
  return useCallback(
    (id) => navigation.dispatch(change(id)),
    [navigation, change],
  );
}
