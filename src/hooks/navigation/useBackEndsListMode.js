import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import {
  endListModeOnBack,
  inListMode,
  useListStore,
} from "@/src/store/listStore";

/** On a screen with the list in sight, Back ends a selection, a search or a filter first. */
export default function useBackEndsListMode(inSight = true) {
  // The latest listener is asked first, so it must come after the navigator's.
  const listening = useListStore((list) => inSight && inListMode(list));
  useFocusEffect(
    useCallback(
      () => (listening ? endListModeOnBack() : undefined),
      [listening],
    ),
  );
}
