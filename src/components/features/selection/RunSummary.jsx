import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { GAP } from "@/constants/metrics";
import MovedBanner from "@/src/components/features/identity/MovedBanner";
import Totals from "@/src/components/features/list/Totals";
import Banner from "@/src/components/ui/Banner";
import Card from "@/src/components/ui/Card";
import ProgressBar from "@/src/components/ui/ProgressBar";
import Words from "@/src/components/ui/Words";
import useWording, { outcomeTone } from "@/src/hooks/app/useWording";
import { RUN_TOTALS, useRunCounts } from "@/src/hooks/list/useRunResults";
import { findingOf, useFindingStore } from "@/src/store/findingStore";
import { useGroupRunStore } from "@/src/store/groupStore";

/** How far the run has come, and its totals, one of which may be the `filter`. */
export default function RunSummary({ filter, onFilter }) {
  const { t } = useTranslation();
  const say = useWording();
  const [action, monitors, running, stoppedBy] = useGroupRunStore(
    useShallow((run) => [run.action, run.monitors, run.running, run.stoppedBy]),
  );
  const counts = useRunCounts();
  const { done = 0, accepted = 0, working = 0 } = counts;
  const total = monitors.length;
  const metOtherPanel = useFindingStore((findings) =>
    monitors.some((each) => findingOf(findings, each)?.otherMac),
  );

  return (
    <>
      {stoppedBy && (
        <Banner tone="busy" message={say.problem({ code: stoppedBy })} />
      )}
      <Card style={styles.card}>
        <View style={styles.progress}>
          <Words weight="strong">
            {accepted > done
              ? t("results.accepted", { accepted, total })
              : t("results.done", { done, total })}
          </Words>
          <ProgressBar
            label={t("results.progress")}
            done={total - working}
            total={total}
          />
        </View>
        <Totals
          keys={RUN_TOTALS}
          toneOf={(key) => outcomeTone(key, action) ?? "muted"}
          counts={counts}
          section="results.totals"
          chosen={filter}
          counting={running}
          settled={!running}
          onChoose={onFilter}
        />
      </Card>
      {!running && metOtherPanel && <MovedBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP, gap: 4 },
  progress: { padding: 10, gap: 10 },
});
