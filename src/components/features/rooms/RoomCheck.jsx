import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import StillHereSheet from "@/src/components/features/rooms/StillHereSheet";
import usePanes from "@/src/hooks/navigation/usePanes";
import { useLinkStore } from "@/src/store/linkStore";
import { confirmRoom, useRoomStore } from "@/src/store/roomStore";

/**
 * Goes on each screen that works the active monitor. After a long absence it asks which
 * room this is, as the last one may have a colleague's lesson by now.
 */
export default function RoomCheck({ monitor }) {
  const inDoubt = useRoomStore((room) => room.inDoubt);
  const cardIsAsking = useLinkStore((link) => link.offer !== null);
  const focused = useIsFocused();
  const { listHidden } = usePanes();

  // A tablet with its list hidden stays in one room.
  useEffect(() => {
    if (inDoubt && listHidden) confirmRoom();
  }, [inDoubt, listHidden]);

  const asks = inDoubt && focused && !listHidden && !cardIsAsking;
  return asks && <StillHereSheet monitor={monitor} />;
}
