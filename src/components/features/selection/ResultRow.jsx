import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GAP } from "@/constants/metrics";
import Card from "@/src/components/ui/Card";
import StatusLine from "@/src/components/ui/StatusLine";
import Words from "@/src/components/ui/Words";
import useWording from "@/src/hooks/app/useWording";
import { useGroupRunStore } from "@/src/store/groupStore";

export default function ResultRow({ monitor }) {
  const { t } = useTranslation();
  const say = useWording();
  const result = useGroupRunStore((run) => run.results[monitor.id]);
  const waiting = useGroupRunStore(
    (run) => run.running && !run.results[monitor.id],
  );

  function status() {
    if (result?.error)
      return { tone: "bad", text: say.briefProblem(result.error) };
    if (result) return { tone: "good", text: t("common.done") };
    return waiting
      ? { tone: "busy", text: t("results.working") }
      : { tone: "muted", text: t("results.notReached") };
  }

  return (
    <Card accessible style={styles.row}>
      <Words weight="bold" style={styles.name}>
        {monitor.name}
      </Words>
      <StatusLine {...status()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    marginBottom: GAP,
    paddingVertical: 14,
    paddingHorizontal: 18,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: 2,
  },
  name: { flexShrink: 1 },
});
