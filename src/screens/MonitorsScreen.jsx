import { useIsFocused } from "@react-navigation/native";

import ControlPane from "@/src/components/features/control/ControlPane";
import MonitorList from "@/src/components/features/list/MonitorList";
import useBackEndsListMode from "@/src/hooks/navigation/useBackEndsListMode";
import usePanes from "@/src/hooks/navigation/usePanes";
import { useSessionStore } from "@/src/store/sessionStore";

/** Home. Where the list has a pane of its own, this is what stands beside it. */
export default function MonitorsScreen() {
  const { twoPanes } = usePanes();
  const focused = useIsFocused();
  const monitor = useSessionStore((session) => session.monitor);
  useBackEndsListMode();

  if (!focused) return null;
  return twoPanes ? <ControlPane monitor={monitor} /> : <MonitorList />;
}
