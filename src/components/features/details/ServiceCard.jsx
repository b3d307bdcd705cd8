import { useState } from "react";
import { useTranslation } from "react-i18next";

import LogSheet from "@/src/components/features/details/LogSheet";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import useErrand from "@/src/hooks/work/useErrand";
import { toScreenText } from "@/src/monitor/protocol/screenText";
import { tell, tellProblem } from "@/src/store/noticeStore";
import { whenInRoom } from "@/src/store/roomStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { perform } from "@/src/store/visits";

/** A technician's tools for one monitor. */
export default function ServiceCard({ monitor }) {
  const { t } = useTranslation();
  const { running, run } = useErrand();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const active = useSessionStore(
    (session) => session.monitor?.id === monitor.id,
  );
  const { name } = monitor;
  // A name in another script has nothing that the monitor can show.
  const text = toScreenText(name) || monitor.host;

  async function send(action, success) {
    const outcome = await run((signal) => perform(monitor, action, signal));
    if (outcome?.error) tellProblem(outcome.error.code);
    else if (outcome) tell(success, { name, text });
  }
  const identify = () => send({ type: "message", text }, "details.identified");

  return (
    <>
      <Card ruled caption={t("details.service")}>
        <CardRow
          icon="crosshairs-gps"
          title={t("details.identify")}
          detail={t("details.identifyHelp", { text })}
          disabled={running}
          onPress={active ? () => whenInRoom(identify) : identify}
        />
        <CardRow
          icon="restart"
          title={t("details.restart")}
          disabled={running}
          onPress={() => setSheet("restart")}
        />
        <CardRow
          icon="text-box-outline"
          title={t("details.log")}
          onPress={() => setSheet("log")}
        />
      </Card>
      {sheet === "log" && <LogSheet monitor={monitor} onClose={close} />}
      {sheet === "restart" && (
        <ConfirmSheet
          title={t("details.restartQuestion", { name })}
          message={t("details.restartHelp")}
          confirmText={t("details.restart")}
          danger
          onConfirm={() => send({ type: "restart" }, "details.restarting")}
          onClose={close}
        />
      )}
    </>
  );
}
