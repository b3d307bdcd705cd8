import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER } from "@/constants/metrics";
import { CONTROL_KEYS } from "@/constants/params";
import AudioCard from "@/src/components/features/control/AudioCard";
import ControlHeader from "@/src/components/features/control/ControlHeader";
import ControlLinks from "@/src/components/features/control/ControlLinks";
import FreezeRow from "@/src/components/features/control/FreezeRow";
import InputCard from "@/src/components/features/control/InputCard";
import LevelCard from "@/src/components/features/control/LevelCard";
import SessionBanners from "@/src/components/features/control/SessionBanners";
import StorageBanner from "@/src/components/features/notices/StorageBanner";
import PowerCard from "@/src/components/features/power/PowerCard";
import PresetButtons from "@/src/components/features/presets/PresetButtons";
import RoomCheck from "@/src/components/features/rooms/RoomCheck";
import Page from "@/src/components/layout/Page";
import useControlLayout from "@/src/hooks/control/useControlLayout";
import useScrollToPower from "@/src/hooks/control/useScrollToPower";
import useWatchedKeys from "@/src/hooks/control/useWatchedKeys";
import usePanes from "@/src/hooks/navigation/usePanes";

export default memo(function ControlPage({ monitor }) {
  const { t } = useTranslation();
  const { twoPanes } = usePanes();
  const { twoColumns, columnHeight } = useControlLayout();
  const page = useScrollToPower();
  useWatchedKeys(CONTROL_KEYS);

  // Each column fills the window by itself, so that a long one pushes nothing of the other out of sight.
  const column = [
    styles.column,
    twoColumns && [styles.half, { minHeight: columnHeight }],
  ];

  // The keys close any sheet of the last room. Drawing the whole page anew would delay the next one's values.
  return (
    <Page
      ref={page}
      fullWidth
      header={<ControlHeader key={monitor.id} monitor={monitor} />}
      pinned={!twoColumns && <FreezeRow />}
    >
      <View style={[styles.column, twoColumns && styles.sideBySide]}>
        <View style={column}>
          <PresetButtons />
          <PowerCard monitor={monitor} />
          {/* Banners go under the buttons that still work while they show, so those never move. */}
          <SessionBanners key={monitor.id} monitor={monitor} />
          {!twoPanes && <StorageBanner />}
          <InputCard monitor={monitor} />
        </View>
        <View style={column}>
          <AudioCard />
          <LevelCard
            caption={t("advanced.picture")}
            name="brightness"
            under={twoColumns && <FreezeRow />}
          />
          <ControlLinks key={monitor.id} />
        </View>
      </View>
      <RoomCheck monitor={monitor} />
    </Page>
  );
});

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: GAP },
  sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: GUTTER },
  half: { flex: 1 },
});
