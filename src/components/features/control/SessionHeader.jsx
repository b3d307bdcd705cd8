import { useTranslation } from "react-i18next";

import StatusPill from "@/src/components/features/control/StatusPill";
import HeaderBar from "@/src/components/layout/HeaderBar";
import RoundButton from "@/src/components/ui/RoundButton";
import { reconnect } from "@/src/store/sessionStore";

/** A header with the status pill and Reconnect. */
export default function SessionHeader(props) {
  const { t } = useTranslation();
  return (
    <HeaderBar
      status={<StatusPill />}
      end={
        <RoundButton
          icon="refresh"
          label={t("control.reconnect")}
          onPress={reconnect}
        />
      }
      {...props}
    />
  );
}
