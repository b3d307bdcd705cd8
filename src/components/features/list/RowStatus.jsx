import { useTranslation } from "react-i18next";

import ConnectionStatus from "@/src/components/features/control/ConnectionStatus";
import StatusLine from "@/src/components/ui/StatusLine";
import Words from "@/src/components/ui/Words";
import useWording from "@/src/hooks/app/useWording";
import { findingOf } from "@/src/store/findings";
import { useCheckStore } from "@/src/store/groupStore";
import { useSessionStore } from "@/src/store/sessionStore";

const TONES = { on: "good", asleep: "busy", standby: "muted" };

/** What the last check found, or else the connection, or else when the monitor was last used. */
export default function RowStatus({ monitor }) {
  const { t } = useTranslation();
  const say = useWording();
  const result = useCheckStore((check) => findingOf(check, monitor));
  const checking = useCheckStore(
    (check) => check.running && !check.results[monitor.id],
  );
  const active = useSessionStore(
    (session) => session.monitor?.id === monitor.id,
  );
  const outOfTouch = useSessionStore(
    (session) => active && session.status !== "connected",
  );

  if (result?.error)
    return <StatusLine tone="bad" text={say.briefProblem(result.error)} />;
  if (result && !outOfTouch) {
    const { state, input } = result.value;
    const text = input
      ? t("check.onInput", { input: say.value("input", input, monitor) })
      : t(`check.${state}`);
    return <StatusLine tone={TONES[state]} text={text} />;
  }
  if (active && !checking) return <ConnectionStatus />;
  return (
    <Words size="small" weight="regular" tone="muted">
      {checking ? t("check.checking") : say.lastUsed(monitor)}
    </Words>
  );
}
