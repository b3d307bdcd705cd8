import { useNavigationState } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import SessionHeader from "@/src/components/features/control/SessionHeader";
import RoomTitle from "@/src/components/features/rooms/RoomTitle";
import RoundButton from "@/src/components/ui/RoundButton";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import usePanes from "@/src/hooks/navigation/usePanes";
import { savePrefs } from "@/src/store/savedStore";

/** Where the list can stand beside Control, the button that hides and shows it replaces a Back that would lead to it. */
export default function ControlHeader({ monitor }) {
  const { t } = useTranslation();
  const open = useOpenMonitor();
  const { twoPanes, listHidden } = usePanes();
  const behind = useNavigationState(({ routes }) => routes.at(-2)?.name);
  const offersList = (twoPanes || listHidden) && behind !== "Results";

  const toggleList = () => {
    // Home shows Control only while the list stands beside it.
    if (!behind) open(monitor.id);
    savePrefs({ listHidden: !listHidden });
  };
  const listButton = (
    <RoundButton
      icon="dock-left"
      label={t(listHidden ? "control.showList" : "control.hideList")}
      onPress={toggleList}
    />
  );

  return (
    <SessionHeader start={offersList ? listButton : undefined}>
      <RoomTitle monitor={monitor} />
    </SessionHeader>
  );
}
