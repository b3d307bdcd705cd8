import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { UNKNOWN } from "@/constants/marks";
import { CARD_RADIUS, GAP } from "@/constants/metrics";
import Mark from "@/src/components/ui/Mark";
import StatusLine from "@/src/components/ui/StatusLine";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";
import { endpointOf } from "@/src/utils/network/address";

/** Each kind of row, with its tone. */
export const KINDS = {
  new: "good",
  changed: "accent",
  conflict: "busy",
  unchanged: "muted",
  wrong: "bad",
};

export default function ImportRow({ row, ticked, onTick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, line, name, values, changes, problems, warnings } = row;

  const change = ({ field, from, to }) =>
    ["inputs", "paced", "macLearnt"].includes(field)
      ? t(`importing.changed.${field}`)
      : t("importing.change", {
          field: t(`field.${field}`),
          from: from ?? UNKNOWN,
          to: to ?? UNKNOWN,
        });
  const cause = (problem) =>
    problem.code === "field"
      ? t(problem.text ? "importing.badCell" : "importing.blankCell", {
          field: t(`field.${problem.field}`),
          text: problem.text.slice(0, 60),
          cause: t(`invalid.${problem.error}`),
        })
      : t(`importing.problem.${problem.code}`, problem);
  const notes = (texts, tone) =>
    texts.length > 0 && (
      <Words size="small" tone={tone}>
        {texts.join("\n")}
      </Words>
    );

  const content = (
    <View style={styles.text}>
      {name !== "" && <Words weight="bold">{name}</Words>}
      <StatusLine
        tone={KINDS[kind]}
        text={t("importing.rowStatus", {
          kind: t(`importing.kind.${kind}`),
          line,
        })}
      />
      {values &&
        notes(
          [
            [endpointOf(values), values.mac, values.group]
              .filter(Boolean)
              .join(" · "),
          ],
          "muted",
        )}
      {notes(changes.map(change), "ink")}
      {notes(problems.map(cause), "bad")}
      {notes(warnings.map(cause), "busy")}
    </View>
  );

  if (["wrong", "unchanged"].includes(kind))
    return (
      <View accessible tabIndex={0} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Tappable
      role="checkbox"
      checked={ticked}
      style={styles.row}
      onPress={() => onTick([row], !ticked)}
    >
      {content}
      <Mark kind="checkbox" checked={ticked} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    marginBottom: GAP,
    paddingVertical: 12,
    paddingHorizontal: 18,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    borderRadius: CARD_RADIUS,
    backgroundColor: palette.card,
  },
  text: { flex: 1, gap: 2 },
}));
