import { useTranslation } from "react-i18next";

import { inGroups, inListOrder } from "@/src/utils/monitors/listing";
import { ageOf } from "@/src/utils/time/format";

// More names would push a question's buttons off a small screen.
const NAME_LIMIT = 12;

/** Phrases about ages, several monitors and the actions on them. */
export default function useListWording() {
  const { t } = useTranslation();

  function names(monitors) {
    const first = inListOrder(monitors)
      .slice(0, NAME_LIMIT)
      .map(({ name }) => name)
      .join(", ");
    const rest = monitors.length - NAME_LIMIT;
    return rest > 0 ? t("selection.andMore", { names: first, rest }) : first;
  }

  /** A few monitors by name, and many by group with their counts. */
  function targets(monitors) {
    if (monitors.length <= NAME_LIMIT) return names(monitors);
    return inGroups(inListOrder(monitors))
      .map(({ group, monitors: members }) =>
        group ? `${group}\u00A0(${members.length})` : names(members),
      )
      .join(", ");
  }

  function age(time, now = Date.now()) {
    const { unit, count } = ageOf(time, now);
    return t(`age.${unit}`, { count });
  }

  const sectionOf = ({ type, key }) => `action.${key === "input" ? key : type}`;

  return {
    names,
    targets,
    age,
    actionName: (action) => t(`${sectionOf(action)}.name`),
    question: (action, count) =>
      t(`${sectionOf(action)}.question`, { count, subject: action.subject }),
  };
}
