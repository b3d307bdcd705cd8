import { useState } from "react";
import { useTranslation } from "react-i18next";

import LogSheet from "@/src/components/features/details/LogSheet";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import useCancellable from "@/src/hooks/work/useCancellable";
import { screenNameOf } from "@/src/monitor/tasks/actions";
import { runOnOne } from "@/src/store/longWork";
import { tell, tellProblem } from "@/src/store/noticeStore";

/** A technician's tools for one monitor. */
export default function ServiceCard({ monitor }) {
  const { t } = useTranslation();
  const { running, run } = useCancellable();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const { name } = monitor;
  const text = screenNameOf(monitor);

  const send = (type, success) =>
    run(async (signal) => {
      const { outcome, error } = await runOnOne(monitor, { type }, { signal });
      if (signal.aborted) return;
      if (!error) tell(success, { name, text });
      else tellProblem(outcome === "notConfirmed" ? outcome : error.code);
    });

  return (
    <>
      <Card ruled caption={t("details.service")}>
        <CardRow
          icon="crosshairs-gps"
          title={t("details.identify")}
          detail={t("details.identifyHelp", { text })}
          disabled={running}
          onPress={() => send("showName", "details.identified")}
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
          onConfirm={() => send("restart", "details.restarting")}
          onClose={close}
        />
      )}
    </>
  );
}
