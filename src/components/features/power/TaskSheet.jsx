import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PARAMS } from "@/constants/params";
import Sheet from "@/src/components/layout/Sheet";
import Banner from "@/src/components/ui/Banner";
import ButtonRow from "@/src/components/ui/ButtonRow";
import PillButton from "@/src/components/ui/PillButton";
import ProgressRing from "@/src/components/ui/ProgressRing";
import StayAwake from "@/src/components/ui/StayAwake";
import Words from "@/src/components/ui/Words";
import useWording from "@/src/hooks/app/useWording";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import useElapsed from "@/src/hooks/work/useElapsed";
import { isLinkFailure } from "@/src/monitor/MonitorError";
import { POWER_ON_LIMIT_MS, WAKE_ATTEMPTS } from "@/src/monitor/tasks/powerOn";
import { usePhoneStore } from "@/src/store/phoneStore";
import { useSessionStore } from "@/src/store/sessionStore";
import {
  cancelTask,
  startAnyway,
  startTask,
  switchOtherPanelOff,
  useTaskStore,
} from "@/src/store/taskStore";
import { formatElapsed } from "@/src/utils/time/format";

// A monitor that answers is usually done before a sheet could be read.
const QUIET_MS = 700;

// Nothing has gone wrong in these: the task waits for the user's word.
const QUESTIONS = ["interrupted", "maybeOtherPanel"];
const WAKE_FAILURES = ["noWake", "wakeNotSent"];

/** The progress of Power On or a preset, or why it stopped and what to do about that. */
export default function TaskSheet() {
  const { t } = useTranslation();
  const say = useWording();
  const navigation = useNavigation();
  const monitor = useSessionStore((session) => session.monitor);
  const vpn = usePhoneStore((phone) => phone.vpn);
  const { action, startedAt, progress, error } = useTaskStore();
  const elapsed = useElapsed(startedAt);
  const { stage = "contacting", attempt, key, share } = progress ?? {};
  useAnnouncement(error && say.problem(error));

  // Once up, it stays up through a Retry and from one stage to the next.
  const [shown, setShown] = useState(false);
  if (!shown && (error || stage === "waking" || elapsed >= QUIET_MS))
    setShown(true);
  if (!shown) return null;

  const headline = error
    ? say.problem(error)
    : t(`power.${stage}`, {
        attempt,
        total: WAKE_ATTEMPTS,
        setting: key && t(PARAMS[key].label),
      });
  const failed = error && !QUESTIONS.includes(error.code);
  const filled = attempt ? attempt / WAKE_ATTEMPTS : share;
  const icon = action.preset ? "play-outline" : "power";

  // A monitor that refuses or ignores connections is not off, so no wake will help it.
  const { cause } = error ?? progress ?? {};
  const isWake = attempt || ["noMac", "noWake"].includes(error?.code);
  const isUp = isLinkFailure(cause) && cause.code !== "unreachable";
  const hints = [
    isWake && isUp && say.problem(cause),
    // Android reports most VPNs as the Wi-Fi beneath them.
    WAKE_FAILURES.includes(error?.code) &&
      !isUp &&
      t(vpn ? "power.vpn" : "power.maybeVpn"),
  ].filter(Boolean);

  function addMac() {
    cancelTask();
    navigation.navigate("Editor", { id: monitor.id, focus: "mac" });
  }
  const again = () => startTask(action);
  const remedy = {
    noMac: { text: t("editor.edit"), onPress: addMac },
    interrupted: { text: t("power.finish"), onPress: again },
    maybeOtherPanel: { text: t("power.startAnyway"), onPress: startAnyway },
    otherPanelStarted: {
      text: t("power.offAgain"),
      onPress: switchOtherPanelOff,
    },
  }[error?.code] ?? { text: t("common.retry"), onPress: again };

  return (
    <Sheet
      label={action.preset?.name ?? t(`action.${action.type}.name`)}
      onClose={cancelTask}
    >
      <View style={styles.status}>
        <ProgressRing
          share={error ? 1 : (filled ?? elapsed / POWER_ON_LIMIT_MS)}
          icon={failed ? "alert-outline" : icon}
          tone={failed ? "bad" : "accent"}
        />
        {/* On Android only a View passes aria-live on to TalkBack. */}
        <View accessible role="status" aria-live="polite">
          <Words size={error ? "lead" : "title"} weight="bold" centred>
            {headline}
          </Words>
        </View>
        <Words weight="regular" tone="muted" centred>
          {[action.preset?.name, monitor.name, !error && formatElapsed(elapsed)]
            .filter(Boolean)
            .join(" · ")}
        </Words>
      </View>
      {hints.map((hint) => (
        <Banner key={hint} tone="busy" message={hint} />
      ))}
      <ButtonRow>
        <PillButton
          text={t(failed ? "common.close" : "common.cancel")}
          onPress={cancelTask}
        />
        {error && <PillButton look="filled" {...remedy} />}
      </ButtonRow>
      {!error && <StayAwake />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ status: { padding: 12, gap: 12 } });
