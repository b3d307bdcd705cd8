import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ConnectionStatus from "@/src/components/features/control/ConnectionStatus";
import StatusLine from "@/src/components/ui/StatusLine";
import Words from "@/src/components/ui/Words";
import useWording from "@/src/hooks/app/useWording";
import useListWording from "@/src/hooks/list/useListWording";
import useNow from "@/src/hooks/list/useNow";
import { findingOf, useFindingStore } from "@/src/store/findingStore";
import { useCheckStore } from "@/src/store/groupStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { MINUTE_MS } from "@/src/utils/time/format";

const FRESH_MS = 15 * MINUTE_MS;

/** The active monitor's connection, and what was last found of one of `several`, or else when it was last used. */
export default memo(function RowStatus({ monitor, several }) {
  const { t } = useTranslation();
  const say = useWording();
  const { age } = useListWording();
  const now = useNow();
  const finding = useFindingStore(
    (findings) => several && findingOf(findings, monitor),
  );
  const checking = useCheckStore(
    (check) => check.running && !check.results[monitor.id],
  );
  const connection = useSessionStore(
    (session) => session.monitor?.id === monitor.id && session.status,
  );

  function found() {
    const { tone, text } = say.status(finding, monitor);
    // "Switched off at 15:58" has a time of its own.
    const isOld =
      now - finding.at >= FRESH_MS &&
      connection !== "connected" &&
      finding.status !== "switchedOff";
    return { tone, text: isOld ? `${text} · ${age(finding.at, now)}` : text };
  }
  const remark = checking
    ? t("check.checking")
    : !finding && !connection && say.lastUsed(monitor);

  return (
    <View style={styles.line}>
      {connection && <ConnectionStatus />}
      {remark ? (
        <Words size="small" weight="regular" tone="muted">
          {remark}
        </Words>
      ) : (
        finding && <StatusLine {...found()} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: 2 },
});
