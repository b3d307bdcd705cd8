import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "@/src/components/ui/Banner";
import Card from "@/src/components/ui/Card";
import ProgressBar from "@/src/components/ui/ProgressBar";
import Words from "@/src/components/ui/Words";
import useWording from "@/src/hooks/app/useWording";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import { useGroupRunStore } from "@/src/store/groupStore";

export default function RunSummary() {
  const { t } = useTranslation();
  const say = useWording();
  const { monitors, results, running, stoppedBy } = useGroupRunStore();
  const total = monitors.length;
  const reported = monitors.filter(({ id }) => results[id]).length;
  const failed = monitors.filter(({ id }) => results[id]?.error).length;

  const summary = [
    t("results.done", { done: reported - failed, total }),
    failed > 0 && t("results.failed", { total: failed }),
    !running &&
      reported < total &&
      t("results.unreached", { total: total - reported }),
  ]
    .filter(Boolean)
    .join(" · ");
  useAnnouncement(!running && summary);

  return (
    <>
      {stoppedBy && (
        <Banner tone="busy" message={say.problem({ code: stoppedBy })} />
      )}
      <Card style={styles.card}>
        <Words weight="strong">{summary}</Words>
        <ProgressBar
          label={t("results.progress")}
          done={reported}
          total={total}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: 18 } });
