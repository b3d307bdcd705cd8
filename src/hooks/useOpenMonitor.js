import { CommonActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { enterRoom } from "@/src/store/roomStore";

const toControl = (state) => {
  const control = state.routes.find(({ name }) => name === "Control") ?? {
    name: "Control",
  };
  return CommonActions.reset({
    ...state,
    routes: [state.routes[0], control],
    index: 1,
  });
};

/** Gives a function that makes a monitor active and shows Control, with the list behind it. */
export default function useOpenMonitor() {
  const navigation = useNavigation();
  return useCallback(
    (id) => {
      enterRoom(id);
      navigation.dispatch(toControl);
    },
    [navigation],
  );
}
