import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import RoomSheet from "@/src/components/features/rooms/RoomSheet";
import Sheet from "@/src/components/layout/Sheet";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";
import Words from "@/src/components/ui/Words";
import { closeRoom, confirmRoom } from "@/src/store/roomStore";

/** Only an answer puts it away, so a tap meant for Control does nothing. Back leaves the room. */
export default function StillHereSheet({ monitor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [changing, setChanging] = useState(false);
  const question = t("rooms.stillIn", { name: monitor.name });

  const leave = () => {
    navigation.navigate("Monitors", undefined, { pop: true });
    closeRoom();
  };

  if (changing)
    return <RoomSheet monitor={monitor} onClose={() => setChanging(false)} />;
  return (
    <Sheet label={question} onClose={leave}>
      <Words role="heading" aria-level={1} size="title" weight="bold" centred>
        {question}
      </Words>
      <Paragraph centred>{t("rooms.stillInHelp")}</Paragraph>
      <ButtonRow>
        <PillButton
          text={t("rooms.change")}
          onPress={() => setChanging(true)}
        />
        <PillButton text={t("rooms.yes")} look="filled" onPress={confirmRoom} />
      </ButtonRow>
    </Sheet>
  );
}
