import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CARD_RADIUS, GAP } from "@/constants/metrics";
import Mark from "@/src/components/ui/Mark";
import StatusLine from "@/src/components/ui/StatusLine";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";
import { canBeTicked, lacksMac } from "@/src/utils/inventory/previewImport";
import { endpointOf } from "@/src/utils/network/address";

const TONES = {
  moved: "busy",
  wrong: "bad",
  conflict: "busy",
  changed: "accent",
  new: "good",
  unchanged: "muted",
  skipped: "muted",
};

const QUOTED_LENGTH = 60;

export default function ImportRow({ row, ticked, onTick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, line, values, saved, changed, problems, warnings } = row;
  const isRefused = problems.length > 0;

  const change = (field) =>
    t(
      [
        `importing.changed.${field}`,
        saved[field] === null ? "importing.added" : "importing.change",
      ],
      { field: t(`field.${field}`), from: saved[field], to: values[field] },
    );
  const cause = ({ code, text, ...problem }) => {
    const quoted = { ...problem, text: text?.slice(0, QUOTED_LENGTH) };
    if (code !== "field") return t(`importing.problem.${code}`, quoted);
    return t(text ? "importing.badCell" : "importing.blankCell", {
      ...quoted,
      field: t(`field.${problem.field}`),
      cause: t(`invalid.${problem.error}`),
    });
  };
  const notes = (texts, tone) =>
    texts.length > 0 && (
      <Words size="small" tone={tone}>
        {texts.join("\n")}
      </Words>
    );
  const status = [
    t(`importing.kind.${kind}`),
    isRefused && line && t("importing.line", { line }),
    ...(saved ? [] : [values.group, values.mac]),
  ];

  const content = (
    <View style={styles.text}>
      <Words weight="bold">
        {values.name}
        {!isRefused && (
          <Words size="small" weight="regular" tone="muted">
            {` · ${endpointOf(values)}`}
          </Words>
        )}
      </Words>
      <StatusLine
        tone={TONES[kind]}
        text={
          <>
            {status.filter(Boolean).join(" · ")}
            {lacksMac(row) && " · "}
            {lacksMac(row) && notes([t("importing.noMac")], "busy")}
          </>
        }
      />
      {notes(changed.map(change), "ink")}
      {notes(problems.map(cause), TONES[kind])}
      {notes(warnings.map(cause), "busy")}
    </View>
  );

  if (!canBeTicked(row))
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
      onPress={() => onTick({ [ticked ? "off" : "on"]: [row] })}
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
  text: { flex: 1, gap: 3 },
}));
