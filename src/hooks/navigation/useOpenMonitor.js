import { CommonActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

const toControl = (id) => (state) => {
  const control = state.routes.find(({ name }) => name === "Control");
  return CommonActions.reset({
    ...state,
    routes: [state.routes[0], { ...control, name: "Control", params: { id } }],
    index: 1,
  });
};

/** Gives a function that shows a monitor in Control, with the list behind it. */
export default function useOpenMonitor() {
  const navigation = useNavigation();
  return useCallback((id) => navigation.dispatch(toControl(id)), [navigation]);
}
