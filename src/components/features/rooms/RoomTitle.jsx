import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TARGET } from "@/constants/metrics";
import RecentRooms from "@/src/components/features/rooms/RecentRooms";
import HeaderTitle from "@/src/components/layout/HeaderTitle";
import Sheet from "@/src/components/layout/Sheet";
import Tappable from "@/src/components/ui/Tappable";
import { useSavedStore } from "@/src/store/savedStore";
import { endpointOf } from "@/src/utils/network/address";

/** The active monitor's name, which changes room when there are others. */
export default function RoomTitle({ monitor }) {
  const { t } = useTranslation();
  const several = useSavedStore((saved) => saved.monitors.length > 1);
  const [changing, setChanging] = useState(false);
  const close = () => setChanging(false);
  const titles = { title: monitor.name, subtitle: endpointOf(monitor) };

  if (!several) return <HeaderTitle {...titles} />;
  return (
    <>
      <Tappable
        label={t("rooms.changeFrom", { name: monitor.name })}
        style={styles.button}
        onPress={() => setChanging(true)}
      >
        <HeaderTitle {...titles} icon="menu-down" />
      </Tappable>
      {changing && (
        <Sheet title={t("rooms.change")} onClose={close}>
          <RecentRooms onLeave={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TARGET, flexShrink: 1, justifyContent: "center" },
});
