import { useState } from "react";
import { useTranslation } from "react-i18next";

import RunQuestion from "@/src/components/features/selection/RunQuestion";
import SelectionMenu from "@/src/components/features/selection/SelectionMenu";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import PillButton from "@/src/components/ui/PillButton";
import useSelectedMonitors from "@/src/hooks/list/useSelectedMonitors";
import { useGroupRunStore } from "@/src/store/groupStore";

/** What can be done to the selected monitors. Whatever changes panels is asked about first. */
export default function SelectionBar() {
  const { t } = useTranslation();
  const monitors = useSelectedMonitors();
  const [menuOpen, setMenuOpen] = useState(false);
  const [action, setAction] = useState(null);
  const busy = useGroupRunStore((group) => group.running);
  const count = monitors.length;
  const button = { compact: true, snug: true, disabled: count === 0 || busy };

  function ask(chosen) {
    setMenuOpen(false);
    setAction(chosen);
  }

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
          onPress={() => setMenuOpen(true)}
        />
      </ButtonRow>
      {menuOpen && (
        <SelectionMenu
          monitors={monitors}
          onAction={ask}
          onClose={() => setMenuOpen(false)}
        />
      )}
      {action && (
        <RunQuestion
          action={action}
          monitors={monitors}
          onClose={() => setAction(null)}
        />
      )}
    </Card>
  );
}
