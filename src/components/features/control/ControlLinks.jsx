import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import MenuKeysSheet from "@/src/components/features/control/MenuKeysSheet";
import PresetsSheet from "@/src/components/features/presets/PresetsSheet";
import ButtonRow from "@/src/components/ui/ButtonRow";
import PillButton from "@/src/components/ui/PillButton";
import useControlLayout from "@/src/hooks/control/useControlLayout";

/** The ways on from Control. In two columns, the presets have a card of their own. */
export default function ControlLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { twoColumns, large } = useControlLayout();
  const size = twoColumns ? { large } : { compact: !large };
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <>
      <ButtonRow>
        <PillButton
          {...size}
          text={t("keys.title")}
          icon="gamepad-outline"
          onPress={() => setSheet("keys")}
        />
        {!twoColumns && (
          <PillButton
            {...size}
            text={t("presets.title")}
            icon="play-outline"
            onPress={() => setSheet("presets")}
          />
        )}
        <PillButton
          {...size}
          text={t("control.more")}
          icon="tune-variant"
          onPress={() => navigation.navigate("Advanced")}
        />
      </ButtonRow>
      {sheet === "keys" && <MenuKeysSheet onClose={close} />}
      {sheet === "presets" && <PresetsSheet onClose={close} />}
    </>
  );
}
