import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { GAP } from "@/constants/metrics";
import CheckBar from "@/src/components/features/list/CheckBar";
import Totals from "@/src/components/features/list/Totals";
import Card from "@/src/components/ui/Card";
import { STATUS_TONES } from "@/src/hooks/app/useWording";
import { findingOf, useFindingStore } from "@/src/store/findingStore";
import { useCheckStore } from "@/src/store/groupStore";
import { setFilter, useListStore } from "@/src/store/listStore";
import { countsOf, totalsOf } from "@/src/utils/monitors/totals";

// prettier-ignore
const TOTALS = [
  "concern", "on", "standby", "switchedOff", "noAnswer", "failed", "otherPanel",
  "asleep", "starting", "restarting", "stopping", "unchecked",
];
const TONES = { ...STATUS_TONES, concern: "busy", unchecked: "muted" };

/** Check all, and the totals of the `site`'s monitors that the search has `found`. */
export default function StatusCard({ site, found }) {
  const filter = useListStore((list) => list.filter);
  const searching = useListStore((list) => Boolean(list.query));
  const checking = useCheckStore((check) => check.running);
  const checked = useCheckStore((check) => check.action && !check.running);
  const counts = useFindingStore(
    useShallow((findings) =>
      countsOf(
        found.flatMap((each) =>
          totalsOf(each, findingOf(findings, each), site),
        ),
      ),
    ),
  );
  // "60 not checked" under "60 monitors" would tell nothing, until a check counts it down.
  const unchecked =
    checking || counts.unchecked < found.length ? counts.unchecked : 0;
  const telling = { ...counts, unchecked };

  // Check all gives way to a search, as the keyboard leaves little room for rows.
  if (searching && !filter && !Object.values(telling).some(Boolean))
    return null;
  return (
    <Card style={styles.card}>
      {!searching && <CheckBar />}
      <Totals
        keys={TOTALS}
        toneOf={(key) => TONES[key]}
        counts={telling}
        section="totals"
        chosen={filter}
        counting={checking}
        settled={checked && !searching}
        onChoose={setFilter}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: GAP, gap: GAP } });
