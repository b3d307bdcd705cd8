import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import SelectionMenu from "@/src/components/features/selection/SelectionMenu";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import PillButton from "@/src/components/ui/PillButton";
import useSelectedMonitors from "@/src/hooks/list/useSelectedMonitors";
import { runOnGroup, useGroupRunStore } from "@/src/store/groupStore";
import { stopSelecting } from "@/src/store/listStore";

/** What can be done to the selected monitors. Whatever changes panels is asked about first. */
export default function SelectionBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const monitors = useSelectedMonitors();
  const [menuOpen, setMenuOpen] = useState(false);
  const [action, setAction] = useState(null);
  const busy = useGroupRunStore((group) => group.running);
  const count = monitors.length;
  const button = { compact: true, disabled: count === 0 || busy };

  const run = () => {
    runOnGroup(
      action,
      monitors.map(({ id }) => id),
    );
    stopSelecting();
    navigation.navigate("Results", undefined, { pop: true });
  };

  return (
    <Card>
      <ButtonRow>
        <PillButton
          {...button}
          text={t("action.powerOn.name")}
          icon="power"
          onPress={() => setAction({ type: "powerOn" })}
        />
        <PillButton
          {...button}
          text={t("action.powerOff.name")}
          icon="power-off"
          onPress={() => setAction({ type: "powerOff" })}
        />
        <PillButton
          {...button}
          text={t("selection.more")}
          label={t("selection.moreActions")}
          icon="dots-horizontal"
          onPress={() => setMenuOpen(true)}
        />
      </ButtonRow>
      {menuOpen && (
        <SelectionMenu
          monitors={monitors}
          onAction={setAction}
          onClose={() => setMenuOpen(false)}
        />
      )}
      {action && (
        <ConfirmSheet
          title={t(`action.${action.type}.question`, {
            count,
            subject: action.subject,
          })}
          confirmText={t(`action.${action.type}.name`)}
          onConfirm={run}
          onClose={() => setAction(null)}
        />
      )}
    </Card>
  );
}
