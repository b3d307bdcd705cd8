import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TARGET } from "@/constants/metrics";
import MenuSheet from "@/src/components/layout/MenuSheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Mark from "@/src/components/ui/Mark";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import useChoiceWording from "@/src/hooks/inventory/useChoiceWording";

const ALWAYS_SHOWN = ["name", "host", "mac", "group"];
const MOST_UNUSED_NAMED = 12;

/** What each field was taken from, and what was left. `onChange` gets the subject to pick anew. */
export default function ColumnsCard({ preview, onChange }) {
  const { t } = useTranslation();
  const { titleOf, describe } = useChoiceWording(preview);
  const [adding, setAdding] = useState(false);
  const { choices, unused } = preview;

  const others = Object.keys(choices).filter(
    (subject) => !ALWAYS_SHOWN.includes(subject),
  );
  const isSet = (subject) => choices[subject].chosen !== null;
  const entry = (subject) => ({
    title: titleOf(subject),
    onPress() {
      setAdding(false);
      onChange(subject);
    },
  });
  const unusedTitles = unused
    .slice(0, MOST_UNUSED_NAMED)
    .map((index) => describe("column", index).title);
  if (unused.length > MOST_UNUSED_NAMED) unusedTitles.push("…");

  return (
    <>
      <Card ruled caption={t("importing.columns")}>
        {[...ALWAYS_SHOWN, ...others.filter(isSet)].map((subject) => {
          const { title, detail } = describe(subject, choices[subject].chosen);
          return (
            <CardRow
              key={subject}
              value={title}
              detail={detail}
              {...entry(subject)}
            />
          );
        })}
        {unused.length > 0 && (
          <Tappable style={styles.unused} onPress={() => setAdding(true)}>
            <Words
              size="small"
              weight="regular"
              tone="muted"
              style={styles.list}
            >
              {t("importing.unused", { columns: unusedTitles.join(", ") })}
            </Words>
            <Mark kind="button" />
          </Tappable>
        )}
      </Card>
      {adding && (
        <MenuSheet
          title={t("importing.useColumnFor")}
          items={others.filter((subject) => !isSet(subject)).map(entry)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unused: {
    minHeight: TARGET,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  list: { flex: 1, marginLeft: 8 },
});
