import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import LevelCard from "@/src/components/features/control/LevelCard";
import PillButton from "@/src/components/ui/PillButton";
import Tile from "@/src/components/ui/Tile";
import useControlLayout from "@/src/hooks/control/useControlLayout";
import useSwitch from "@/src/hooks/control/useSwitch";

export default memo(function AudioCard() {
  const { t } = useTranslation();
  const { twoColumns, large } = useControlLayout();
  const mute = { icon: "volume-off", ...useSwitch("mute") };
  const size = large ? "large" : "small";
  return (
    <LevelCard
      caption={t("control.audio")}
      name="volume"
      beside={
        !twoColumns && <Tile size={size} style={styles[size]} {...mute} />
      }
      under={twoColumns && <PillButton large={large} {...mute} />}
    />
  );
});

const styles = StyleSheet.create({
  small: { minWidth: 68, minHeight: 68 },
  large: { minWidth: 104, minHeight: 104 },
});
