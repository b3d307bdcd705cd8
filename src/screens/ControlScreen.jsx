import { useEffect, useLayoutEffect } from "react";

import ControlPane from "@/src/components/features/control/ControlPane";
import useBackEndsListMode from "@/src/hooks/navigation/useBackEndsListMode";
import usePanes from "@/src/hooks/navigation/usePanes";
import useScreenMonitor from "@/src/hooks/navigation/useScreenMonitor";
import { closeRoom, enterRoom } from "@/src/store/roomStore";

export default function ControlScreen({ navigation, route: { params } }) {
  const monitor = useScreenMonitor();
  const { twoPanes } = usePanes();
  useBackEndsListMode(twoPanes);

  // The room changes on arrival, since a draft or a run on the way may turn the user back.
  useLayoutEffect(() => {
    if (params) enterRoom(params.id);
  }, [params]);

  // Beside the list, home shows the open room too, so Back would seem to do nothing.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", ({ data: { action } }) => {
        const goesHome = navigation.getState().index === 1;
        if (twoPanes && goesHome && action.type === "GO_BACK") closeRoom();
      }),
    [navigation, twoPanes],
  );

  return monitor && <ControlPane monitor={monitor} />;
}
