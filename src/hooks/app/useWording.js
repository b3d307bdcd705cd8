import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { UNKNOWN } from "@/constants/marks";
import { PARAMS } from "@/constants/params";
import { problemKey } from "@/src/store/noticeStore";
import { daysAgo, formatDate } from "@/src/utils/time/format";

/** "3 on · 1 asleep", which breaks nowhere between a number and its word. */
const joined = (parts) => parts.join(" · ").replace(/(\d) (?!·)/g, "$1\u00A0");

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

  return {
    value,
    lastUsed,
    totals: joined,
    moment: (date) =>
      formatDate(date, daysAgo(date) === 0 ? "time" : "dayAndTime", locale),
    /** What went wrong and what to do, and the same in a few words. */
    problem: (error) =>
      t(problemKey(error.code), {
        steps: steps(error),
      }),
    briefProblem: (error) =>
      t([`brief.${error.code}`, "brief.unexpected"], { steps: steps(error) }),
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
