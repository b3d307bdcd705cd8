import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PARAMS } from "@/constants/params";
import Sheet from "@/src/components/layout/Sheet";
import ButtonRow from "@/src/components/ui/ButtonRow";
import PillButton from "@/src/components/ui/PillButton";
import ProgressRing from "@/src/components/ui/ProgressRing";
import StayAwake from "@/src/components/ui/StayAwake";
import Words from "@/src/components/ui/Words";
import useWording from "@/src/hooks/app/useWording";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import useElapsed from "@/src/hooks/work/useElapsed";
import { POWER_ON_LIMIT_MS, WAKE_ATTEMPTS } from "@/src/monitor/tasks/powerOn";
import { useSessionStore } from "@/src/store/sessionStore";
import { cancelTask, startTask, useTaskStore } from "@/src/store/taskStore";
import { formatElapsed } from "@/src/utils/time/format";

// A monitor that answers is usually done before a sheet could be read.
const QUIET_MS = 400;

/** The progress of Power On or a preset, or why it failed. */
export default function TaskSheet() {
  const { t } = useTranslation();
  const say = useWording();
  const navigation = useNavigation();
  const monitor = useSessionStore((session) => session.monitor);
  const { action, startedAt, progress, error } = useTaskStore();
  const elapsed = useElapsed(startedAt);
  const { stage, attempt, key, share } = progress ?? {};
  useAnnouncement(error && say.problem(error));

  // Once up, it stays up through a Retry and from one stage to the next.
  const [shown, setShown] = useState(false);
  if (!shown && (error || stage === "waking" || elapsed >= QUIET_MS))
    setShown(true);
  if (!shown) return null;

  function describe() {
    if (error) return [say.problem(error), 1];
    if (stage === "waking")
      return [
        t("power.waking", { attempt, total: WAKE_ATTEMPTS }),
        attempt / WAKE_ATTEMPTS,
      ];
    if (stage === "setting")
      return [t("power.setting", { setting: t(PARAMS[key].label) }), share];
    return [
      t(stage ? "power.starting" : "power.contacting"),
      elapsed / POWER_ON_LIMIT_MS,
    ];
  }
  const [headline, filled] = describe();

  const addMac = () => {
    cancelTask();
    navigation.navigate("Editor", { id: monitor.id, focus: "mac" });
  };
  const remedy =
    error?.code === "noMac"
      ? { text: t("editor.edit"), onPress: addMac }
      : { text: t("common.retry"), onPress: () => startTask(action) };

  return (
    <Sheet
      label={action.preset?.name ?? t("action.powerOn.name")}
      onClose={cancelTask}
    >
      <View style={styles.status}>
        <ProgressRing
          share={filled}
          icon={
            error ? "alert-outline" : action.preset ? "play-outline" : "power"
          }
          tone={error ? "bad" : "accent"}
        />
        <Words
          role="status"
          aria-live="polite"
          size={error ? "lead" : "title"}
          weight="bold"
          centred
        >
          {headline}
        </Words>
        <Words weight="regular" tone="muted" centred>
          {[action.preset?.name, monitor.name, !error && formatElapsed(elapsed)]
            .filter(Boolean)
            .join(" · ")}
        </Words>
      </View>
      <ButtonRow>
        <PillButton
          text={t(error ? "common.close" : "common.cancel")}
          onPress={cancelTask}
        />
        {error && <PillButton look="filled" {...remedy} />}
      </ButtonRow>
      {!error && <StayAwake />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ status: { padding: 12, gap: 12 } });
