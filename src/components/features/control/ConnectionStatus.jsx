import { useTranslation } from "react-i18next";

import StatusLine from "@/src/components/ui/StatusLine";
import { useSessionStore } from "@/src/store/sessionStore";
import { isUnderWay, useTaskStore } from "@/src/store/taskStore";

const TONES = { connected: "good", connecting: "busy", disconnected: "bad" };

/** The active monitor's connection. Between a wake's attempts it counts as connecting. */
export default function ConnectionStatus(props) {
  const { t } = useTranslation();
  const waking = useTaskStore(isUnderWay);
  const status = useSessionStore((session) =>
    waking && session.status === "disconnected" ? "connecting" : session.status,
  );
  const switchedOff = useSessionStore(
    (session) => session.values.power === "off",
  );
  const tone =
    status === "disconnected" && switchedOff ? "muted" : TONES[status];
  return <StatusLine tone={tone} text={t(`status.${status}`)} {...props} />;
}
