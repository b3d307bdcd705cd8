import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TARGET } from "@/constants/metrics";
import RoomSheet from "@/src/components/features/rooms/RoomSheet";
import HeaderTitle from "@/src/components/layout/HeaderTitle";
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
      {changing && <RoomSheet monitor={monitor} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TARGET, flexShrink: 1, justifyContent: "center" },
});
