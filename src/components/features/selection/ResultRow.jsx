import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CARD_RADIUS, GAP } from "@/constants/metrics";
import Mark from "@/src/components/ui/Mark";
import StatusLine from "@/src/components/ui/StatusLine";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import useWording from "@/src/hooks/app/useWording";
import { toControlOverResults } from "@/src/hooks/navigation/stackChanges";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import themedStyles from "@/src/hooks/theme/themedStyles";
import { useDetailsStore } from "@/src/store/findingStore";
import { useGroupRunStore } from "@/src/store/groupStore";
import { findMonitor, useSavedStore } from "@/src/store/savedStore";

/** What a run did to one monitor. It opens that monitor. */
export default function ResultRow({ monitor: { id, name } }) {
  const { t } = useTranslation();
  const say = useWording();
  const styles = useStyles();
  const open = useOpenMonitor(toControlOverResults);
  const action = useGroupRunStore((run) => run.action);
  const result = useGroupRunStore((run) => run.results[id]);
  const deleted = useSavedStore((saved) => !findMonitor(id, saved));
  const details = useDetailsStore(
    (all) => action.type === "details" && result?.outcome === "done" && all[id],
  );
  const status = result
    ? say.outcome(result, action)
    : { tone: "busy", text: t("results.working") };

  return (
    <Tappable style={styles.row} disabled={deleted} onPress={() => open(id)}>
      <View style={styles.text}>
        <Words weight="bold">{name}</Words>
        <StatusLine {...status} />
        {details && (
          <Words size="small" weight="regular" tone="muted">
            {[details.model, details.serial, details.firmware]
              .filter(Boolean)
              .join(" · ")}
          </Words>
        )}
      </View>
      <Mark kind="button" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    marginBottom: GAP,
    paddingVertical: 10,
    paddingLeft: 18,
    paddingRight: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    borderRadius: CARD_RADIUS,
    backgroundColor: palette.card,
  },
  text: { flex: 1, gap: 2 },
}));
