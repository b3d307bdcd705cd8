import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER } from "@/constants/metrics";
import { CONTROL_KEYS } from "@/constants/params";
import AudioCard from "@/src/components/features/control/AudioCard";
import InputCard from "@/src/components/features/control/InputCard";
import MenuKeysSheet from "@/src/components/features/control/MenuKeysSheet";
import PictureCard from "@/src/components/features/control/PictureCard";
import SessionBanners from "@/src/components/features/control/SessionBanners";
import SessionHeader from "@/src/components/features/control/SessionHeader";
import StorageBanner from "@/src/components/features/notices/StorageBanner";
import PowerCard from "@/src/components/features/power/PowerCard";
import PresetButtons from "@/src/components/features/presets/PresetButtons";
import PresetsSheet from "@/src/components/features/presets/PresetsSheet";
import RoomTitle from "@/src/components/features/rooms/RoomTitle";
import Page from "@/src/components/layout/Page";
import ButtonRow from "@/src/components/ui/ButtonRow";
import PillButton from "@/src/components/ui/PillButton";
import useWatchedKeys from "@/src/hooks/control/useWatchedKeys";
import usePanes from "@/src/hooks/navigation/usePanes";

const TWO_COLUMN_WIDTH = 720;

export default function ControlPage({ monitor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { twoPanes, detailWidth, fontScale } = usePanes();
  const [sheet, setSheet] = useState(null);
  useWatchedKeys(CONTROL_KEYS);

  const wide = detailWidth >= TWO_COLUMN_WIDTH * fontScale;
  const column = [styles.column, wide && styles.half];
  const openPresets = () => setSheet("presets");
  const closeSheet = () => setSheet(null);

  return (
    <Page
      fullWidth
      header={
        <SessionHeader start={twoPanes ? false : undefined}>
          <RoomTitle monitor={monitor} />
        </SessionHeader>
      }
    >
      {!wide && <PresetButtons />}
      {!twoPanes && <StorageBanner />}
      <SessionBanners monitor={monitor} />
      <View style={[styles.column, wide && styles.sideBySide]}>
        <View style={column}>
          <PowerCard monitor={monitor} />
          <InputCard
            monitor={monitor}
            width={detailWidth / (wide ? 2 : 1) / fontScale}
          />
          {wide && <PresetButtons inCard onManage={openPresets} />}
        </View>
        <View style={column}>
          <AudioCard />
          <PictureCard />
          <ButtonRow>
            <PillButton
              compact={!wide}
              text={t("keys.title")}
              icon="gamepad-outline"
              onPress={() => setSheet("keys")}
            />
            {!wide && (
              <PillButton
                compact
                text={t("presets.title")}
                icon="play-outline"
                onPress={openPresets}
              />
            )}
            <PillButton
              compact={!wide}
              text={t("control.more")}
              icon="tune-variant"
              onPress={() => navigation.navigate("Advanced")}
            />
          </ButtonRow>
        </View>
      </View>
      {sheet === "keys" && (
        <MenuKeysSheet monitor={monitor} onClose={closeSheet} />
      )}
      {sheet === "presets" && <PresetsSheet onClose={closeSheet} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { gap: GAP },
  sideBySide: { flexDirection: "row", gap: GUTTER },
  half: { flex: 1 },
});
