import { useTranslation } from "react-i18next";

import StatusLine from "@/src/components/ui/StatusLine";
import useSituation from "@/src/hooks/control/useSituation";
import { useSessionStore } from "@/src/store/sessionStore";

const TONES = { connected: "good", connecting: "busy", disconnected: "bad" };

/** The active monitor's connection. Waiting for it to wake or restart counts as connecting. */
export default function ConnectionStatus(props) {
  const { t } = useTranslation();
  const situation = useSituation();
  const awaited = situation === "starting" || situation === "restarting";
  const status = useSessionStore((session) =>
    awaited && session.status === "disconnected"
      ? "connecting"
      : session.status,
  );
  const tone =
    status === "disconnected" && situation === "off" ? "muted" : TONES[status];
  return <StatusLine tone={tone} text={t(`status.${status}`)} {...props} />;
}
