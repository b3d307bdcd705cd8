import { useTranslation } from "react-i18next";

import RecentRooms from "@/src/components/features/rooms/RecentRooms";
import Sheet from "@/src/components/layout/Sheet";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";
import { confirmRoom, dropWaitingCommand } from "@/src/store/roomStore";
import { useSessionStore } from "@/src/store/sessionStore";

/** Holds the first command after a long absence: the room may have a colleague's lesson by now. */
export default function StillHereSheet() {
  const { t } = useTranslation();
  const name = useSessionStore((session) => session.monitor?.name);
  return (
    <Sheet title={t("rooms.stillIn", { name })} onClose={dropWaitingCommand}>
      <Paragraph>{t("rooms.stillInHelp")}</Paragraph>
      <PillButton
        text={t("rooms.yes")}
        icon="check"
        look="filled"
        onPress={confirmRoom}
      />
      <RecentRooms caption={t("rooms.change")} onLeave={dropWaitingCommand} />
    </Sheet>
  );
}
