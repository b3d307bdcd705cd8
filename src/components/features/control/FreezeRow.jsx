import { memo } from "react";
import { useTranslation } from "react-i18next";

import ButtonRow from "@/src/components/ui/ButtonRow";
import PillButton from "@/src/components/ui/PillButton";
import useControlLayout from "@/src/hooks/control/useControlLayout";
import useSwitch from "@/src/hooks/control/useSwitch";
import { setValue } from "@/src/store/sessionStore";

/** Freeze cannot be read, so its switch may be wrong. Unfreeze sends whatever that shows. */
export default memo(function FreezeRow() {
  const { t } = useTranslation();
  const { large, spacing } = useControlLayout();
  const freeze = useSwitch("freeze");
  const blank = useSwitch("videoMute");
  return (
    <ButtonRow>
      <PillButton
        snug
        large={large}
        icon={spacing === "wide" && "snowflake"}
        {...freeze}
        note={t("control.notRead")}
      />
      <PillButton
        snug
        large={large}
        text={t("control.unfreeze")}
        disabled={freeze.disabled}
        onPress={() => setValue("freeze", false)}
      />
      <PillButton
        snug
        large={large}
        icon={spacing !== "tight" && "eye-off-outline"}
        {...blank}
      />
    </ButtonRow>
  );
});
