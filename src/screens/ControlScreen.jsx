import { useLayoutEffect } from "react";

import ControlPane from "@/src/components/features/control/ControlPane";
import useBackEndsListMode from "@/src/hooks/navigation/useBackEndsListMode";
import usePanes from "@/src/hooks/navigation/usePanes";
import useScreenMonitor from "@/src/hooks/navigation/useScreenMonitor";
import { enterRoom } from "@/src/store/roomStore";

export default function ControlScreen({ route: { params } }) {
  const monitor = useScreenMonitor();
  useBackEndsListMode(usePanes().twoPanes);

  // The room changes on arrival, since a draft or a run on the way may turn the user back.
  useLayoutEffect(() => {
    if (params) enterRoom(params.id);
  }, [params]);

  return monitor && <ControlPane monitor={monitor} />;
}
