import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "@/src/components/ui/Card";
import PillButton from "@/src/components/ui/PillButton";
import StayAwake from "@/src/components/ui/StayAwake";
import Words from "@/src/components/ui/Words";
import useWording from "@/src/hooks/app/useWording";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import { findingOf } from "@/src/store/findings";
import {
  cancelRun,
  checkAll,
  useCheckStore,
  useGroupRunStore,
} from "@/src/store/groupStore";
import { usePhoneStore } from "@/src/store/phoneStore";
import { useSavedStore } from "@/src/store/savedStore";

const STATES = ["on", "asleep", "standby", "stranger", "noAnswer"];

const stateOf = ({ value, error }) =>
  value?.state ?? (error.code === "stranger" ? "stranger" : "noAnswer");

/** Check all, with the totals and the time of the last check. */
export default function CheckBar() {
  const { t } = useTranslation();
  const say = useWording();
  const monitors = useSavedStore((saved) => saved.monitors);
  const local = usePhoneStore((phone) => phone.local);
  const busy = useGroupRunStore((run) => run.running);
  const check = useCheckStore();
  const { running, startedAt } = check;

  const states = monitors
    .flatMap((monitor) => findingOf(check, monitor) ?? [])
    .map(stateOf);
  const unchecked = startedAt && !running ? monitors.length - states.length : 0;
  const counts = STATES.map((state) => [
    state,
    states.filter((each) => each === state).length,
  ])
    .concat([["unchecked", unchecked]])
    .filter(([, total]) => total > 0)
    .map(([state, total]) => t(`check.totals.${state}`, { total }));
  const totals = say.totals(counts);
  useAnnouncement(!running && totals);

  return (
    <Card style={styles.bar}>
      <View style={styles.text}>
        <Words size="small" weight="strong">
          {totals || t("list.count", { count: monitors.length })}
        </Words>
        {startedAt && (
          <Words size="tiny" weight="regular" tone="muted">
            {running
              ? t("check.progress", {
                  done: states.length,
                  total: monitors.length,
                })
              : t("check.checkedAt", { time: say.moment(startedAt) })}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: 6,
    borderRadius: 30,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
  },
  text: {
    flexGrow: 1,
    flexBasis: 110,
    marginLeft: 14,
    paddingVertical: 4,
    gap: 1,
  },
  button: { paddingHorizontal: 16 },
});
