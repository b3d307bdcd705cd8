import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TARGET } from "@/constants/metrics";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import themedStyles from "@/src/hooks/theme/themedStyles";

/**
 * Switches that read "3 in standby" and filter a list: one for each of the `keys` that has a
 * count, worded by that key in the locales' `section`. One at most is `chosen`, and stays at 0
 * so that it can be switched off. TalkBack reads them out once they are `settled`.
 */
export default function Totals({
  keys,
  toneOf,
  counts,
  section,
  chosen,
  settled,
  onChoose,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = keys
    .filter((key) => counts[key] || key === chosen)
    .map((key) => {
      const count = counts[key] ?? 0;
      return { key, count, words: t(`${section}.${key}`, { count }) };
    });
  const nameOf = ({ count, words }) => `${count} ${words}`;
  useAnnouncement(settled && totals.map(nameOf).join(", "));

  if (totals.length === 0) return null;
  return (
    <View style={styles.totals}>
      {totals.map((total) => {
        const { key, count, words } = total;
        const checked = key === chosen;
        return (
          <Tappable
            key={key}
            role="switch"
            label={nameOf(total)}
            checked={checked}
            style={[styles.total, checked && styles.lit]}
            onPress={() => onChoose(checked ? null : key)}
          >
            <Words
              size="tiny"
              weight="strong"
              tone={checked ? "onAccent" : "ink"}
              centred
            >
              <Words
                size="heading"
                weight="bold"
                tone={checked ? "onAccent" : toneOf(key)}
              >
                {count}
              </Words>
              {`\n${words}`}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  totals: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  total: {
    flexGrow: 1,
    minWidth: TARGET,
    maxWidth: "100%",
    minHeight: 58,
    paddingVertical: 6,
    paddingHorizontal: 3,
    justifyContent: "center",
    borderRadius: 17,
    backgroundColor: palette.glass,
  },
  lit: { backgroundColor: palette.accent },
}));
