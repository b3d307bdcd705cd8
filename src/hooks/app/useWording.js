import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { UNKNOWN } from "@/constants/marks";
import { PARAMS } from "@/constants/params";
import { problemKey } from "@/src/store/noticeStore";
import { daysAgo, formatDate } from "@/src/utils/time/format";

/** "3 on · 1 asleep", which breaks nowhere between a number and its word. */
const joined = (parts) => parts.join(" · ").replace(/(\d) (?!·)/g, "$1\u00A0");

export const STATUS_TONES = {
  on: "good",
  asleep: "busy",
  starting: "busy",
  stopping: "busy",
  restarting: "busy",
  standby: "muted",
  switchedOff: "muted",
  noAnswer: "bad",
  failed: "bad",
  otherPanel: "bad",
};

const OUTCOME_TONES = {
  done: "good",
  alreadyOn: "good",
  alreadyOff: "good",
  accepted: "accent",
  skipped: "busy",
  notConfirmed: "busy",
  notReached: "muted",
  noAnswer: "bad",
  failed: "bad",
};

/** What does not answer a Power off is neither done nor failed. */
export const isOffOrUnplugged = (outcome, action) =>
  outcome === "noAnswer" && action.type === "powerOff";

export const outcomeTone = (outcome, action) =>
  isOffOrUnplugged(outcome, action) ? "muted" : OUTCOME_TONES[outcome];

function wording(t, locale) {
  /** A parameter's value. Inputs take the names that they have on `monitor`. */
  function value(key, shown, monitor) {
    if (shown === null) return UNKNOWN;
    const { kind } = PARAMS[key];
    if (kind === "slider") return String(shown);
    if (kind === "toggle") return t(shown ? "common.on" : "common.off");
    return (
      (key === "input" && monitor?.inputs[shown]?.name) ||
      t(`option.${key}.${shown}`)
    );
  }

  function lastUsed({ lastUsedAt }) {
    if (!lastUsedAt) return t("list.notUsed");
    const days = daysAgo(lastUsedAt);
    if (days <= 1)
      return t(days === 1 ? "list.usedYesterday" : "list.usedToday");
    return t("list.usedOn", {
      day: formatDate(lastUsedAt, days < 7 ? "weekday" : "date", locale),
    });
  }

  const steps = ({ details }) =>
    details?.keys?.map((key) => t(PARAMS[key].label)).join(", ");

  const moment = (date) =>
    formatDate(date, daysAgo(date) === 0 ? "time" : "dayAndTime", locale);

  const briefProblem = (error) =>
    t([`brief.${error.code}`, "brief.unexpected"], { steps: steps(error) });

  function statusText({ status, input, cause, offAt }, monitor) {
    if (cause) return briefProblem({ code: cause });
    if (input)
      return t("finding.onInput", { input: value("input", input, monitor) });
    if (status !== "switchedOff") return t(`finding.${status}`);
    const day = ["offToday", "offYesterday"][Math.max(0, daysAgo(offAt))];
    return day
      ? t(`finding.${day}`, { time: formatDate(offAt, "time", locale) })
      : t("finding.offEarlier", { time: moment(offAt) });
  }

  function outcome({ outcome: name, error, woken }, action) {
    const tone = outcomeTone(name, action);
    if (isOffOrUnplugged(name, action))
      return { tone, text: t("outcome.offOrUnplugged") };
    if (name === "noAnswer") return { tone, text: briefProblem(error) };
    // A monitor that refuses or ignores connections is not off, so the wake is not what failed.
    const cause = ["noWake", "noMac"].includes(error?.code)
      ? error.cause
      : error;
    const parts = [
      t(`outcome.${name}`),
      cause && cause.code !== "cancelled" && briefProblem(cause),
      woken && name === "skipped" && t("outcome.wakeSent"),
    ];
    return { tone, text: parts.filter(Boolean).join(" · ") };
  }

  return {
    value,
    lastUsed,
    totals: joined,
    /** A finding and a run's result, each as `{ tone, text }`. */
    status: (finding, monitor) => ({
      tone: STATUS_TONES[finding.status],
      text: statusText(finding, monitor),
    }),
    outcome,
    /** What went wrong and what to do, and the same in a few words. */
    problem: (error) =>
      t(problemKey(error.code), {
        steps: steps(error),
      }),
    moment,
    briefProblem,
    preset: ({ values, inputName }) =>
      Object.entries(values)
        .map(([key, kept]) =>
          key === "input"
            ? (inputName ?? value(key, kept))
            : `${t(PARAMS[key].label)}:\u00A0${value(key, kept)}`,
        )
        .join(" · "),
  };
}

/** Phrases that several screens build in the same way. */
export default function useWording() {
  const { t, i18n } = useTranslation();
  return useMemo(() => wording(t, i18n.language), [t, i18n.language]);
}
