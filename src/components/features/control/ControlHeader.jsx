import { useTranslation } from "react-i18next";

import SessionHeader from "@/src/components/features/control/SessionHeader";
import RoomTitle from "@/src/components/features/rooms/RoomTitle";
import RoundButton from "@/src/components/ui/RoundButton";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import usePanes from "@/src/hooks/navigation/usePanes";
import { savePrefs } from "@/src/store/savedStore";

/** Where the list can stand beside Control, the button that hides and shows it replaces Back. */
export default function ControlHeader({ monitor }) {
  const { t } = useTranslation();
  const open = useOpenMonitor();
  const { twoPanes, listHidden } = usePanes();

  const toggleList = () => {
    // Home shows Control only while the list stands beside it.
    open(monitor.id);
    savePrefs({ listHidden: !listHidden });
  };
  const listButton = (
    <RoundButton
      icon={listHidden ? "dock-left" : "arrow-expand-left"}
      label={t(listHidden ? "control.showList" : "control.hideList")}
      onPress={toggleList}
    />
  );

  return (
    <SessionHeader start={twoPanes || listHidden ? listButton : undefined}>
      <RoomTitle monitor={monitor} />
    </SessionHeader>
  );
}
