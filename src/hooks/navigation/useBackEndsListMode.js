import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { endListModeOnBack, useListStore } from "@/src/store/listStore";

/** On a screen with the list in sight, Back ends a selection or a search first. */
export default function useBackEndsListMode(inSight = true) {
  // The latest listener is asked first, so it must come after the navigator's.
  const listening = useListStore(
    ({ query, selected }) => inSight && (selected ?? query) !== null,
  );
  useFocusEffect(
    useCallback(
      () => (listening ? endListModeOnBack() : undefined),
      [listening],
    ),
  );
}
