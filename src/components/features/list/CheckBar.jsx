import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import PillButton from "@/src/components/ui/PillButton";
import StayAwake from "@/src/components/ui/StayAwake";
import Words from "@/src/components/ui/Words";
import useNow from "@/src/hooks/list/useNow";
import { findingOf, useFindingStore } from "@/src/store/findingStore";
import {
  cancelRun,
  checkAll,
  useCheckStore,
  useGroupRunStore,
} from "@/src/store/groupStore";
import { usePhoneStore } from "@/src/store/phoneStore";
import { useSavedStore } from "@/src/store/savedStore";
import { daysAgo, formatDate } from "@/src/utils/time/format";

/** Check all, with its progress, or the time since which every monitor has been checked. */
export default function CheckBar() {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const monitors = useSavedStore((saved) => saved.monitors);
  const local = usePhoneStore((phone) => phone.local);
  const busy = useGroupRunStore((run) => run.running);
  const { running, results, monitors: checking } = useCheckStore();
  const oldest = useFindingStore((findings) =>
    Math.min(...monitors.map((each) => findingOf(findings, each)?.at ?? 0)),
  );

  function note() {
    if (running) {
      const done = Object.keys(results).length;
      return t("check.progress", { done, total: checking.length });
    }
    const day = ["today", "yesterday"][daysAgo(oldest, now)];
    return t(`check.${day ?? "earlier"}`, {
      time: formatDate(oldest, day ? "time" : "dayAndTime", i18n.language),
    });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.text}>
        <Words size="small" weight="strong">
          {t("list.count", { count: monitors.length })}
        </Words>
        {(running || oldest > 0) && (
          <Words size="small" weight="regular" tone="muted">
            {note()}
          </Words>
        )}
      </View>
      {running && <StayAwake />}
      <PillButton
        compact
        text={t(running ? "common.cancel" : "check.start")}
        icon={running ? "close" : "radar"}
        disabled={!local || busy}
        onPress={running ? cancelRun : checkAll}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
  },
  text: { flexGrow: 1, flexBasis: 110, marginLeft: 10, gap: 1 },
  button: { paddingHorizontal: 16 },
});
