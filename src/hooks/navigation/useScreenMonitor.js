import {
  useIsFocused,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useEffect } from "react";

import { findMonitor, useSavedStore } from "@/src/store/savedStore";
import { useSessionStore } from "@/src/store/sessionStore";

/** The monitor that the route names, or else the active one. If it is deleted, the screen closes. */
export default function useScreenMonitor() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const activeId = useSessionStore((session) => session.monitor?.id);
  const id = useRoute().params?.id ?? activeId;
  const monitor = useSavedStore((saved) => findMonitor(id, saved));

  useEffect(() => {
    if (!monitor && focused) navigation.goBack();
  }, [monitor, focused, navigation]);

  return monitor;
}
