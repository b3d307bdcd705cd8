import { useNavigation } from "@react-navigation/native";

import { toTop } from "@/src/hooks/navigation/stackChanges";
import { runOnGroup } from "@/src/store/groupStore";
import { setFilter, stopSelecting, useListStore } from "@/src/store/listStore";

/** Gives a function that runs an action on the selection, with its results in sight. */
export default function useStartRun() {
  const navigation = useNavigation();
  return (action) => {
    runOnGroup(action, [...useListStore.getState().selected]);
    stopSelecting();
    // The run changes the statuses, so a filter could leave the list empty afterwards.
    setFilter(null);
    navigation.dispatch(toTop("Results"));
  };
}
