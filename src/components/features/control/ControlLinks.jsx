import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ButtonRow from "@/src/components/ui/ButtonRow";
import PillButton from "@/src/components/ui/PillButton";
import useControlLayout from "@/src/hooks/control/useControlLayout";

/** The ways on from Control. In two columns, the presets have a card of their own. */
export default function ControlLinks({ onMenuKeys, onPresets }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { twoColumns, large } = useControlLayout();
  const size = twoColumns ? { large } : { compact: !large };
  return (
    <ButtonRow>
      <PillButton
        {...size}
        text={t("keys.title")}
        icon="gamepad-outline"
        onPress={onMenuKeys}
      />
      {!twoColumns && (
        <PillButton
          {...size}
          text={t("presets.title")}
          icon="play-outline"
          onPress={onPresets}
        />
      )}
      <PillButton
        {...size}
        text={t("control.more")}
        icon="tune-variant"
        onPress={() => navigation.navigate("Advanced")}
      />
    </ButtonRow>
  );
}
