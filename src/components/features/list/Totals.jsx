import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { GAP, TARGET } from "@/constants/metrics";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import themedStyles from "@/src/hooks/theme/themedStyles";

/** The `wanted` keys. While `counting`, those already shown keep their places, and new ones join at the end. */
function useSteadyKeys(wanted, counting) {
  const [shown, setShown] = useState(wanted);
  const keys = counting ? [...new Set([...shown, ...wanted])] : wanted;
  if (keys.join() !== shown.join()) setShown(keys);
  return keys;
}

/**
 * One row of switches that read "3 in standby" and filter a list: one for each of the `keys` that has a
 * count, worded by that key in the locales' `section`. One at most is `chosen`, and stays at 0
 * so that it can be switched off. TalkBack reads them out once they are `settled`.
 */
export default function Totals({
  keys,
  toneOf,
  counts,
  section,
  chosen,
  counting,
  settled,
  onChoose,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wanted = keys.filter((key) => counts[key] || key === chosen);
  const totals = useSteadyKeys(wanted, counting).map((key) => {
    const count = counts[key] ?? 0;
    return { key, count, words: t(`${section}.${key}`, { count }) };
  });
  const nameOf = ({ count, words }) => `${count} ${words}`;
  useAnnouncement(settled && totals.map(nameOf).join(", "));

  if (totals.length === 0) return null;
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.totals}
    >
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
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  // The row runs to its card's edges, where a total that is cut off shows that there are more.
  row: { marginHorizontal: -GAP },
  totals: { paddingHorizontal: GAP, gap: 4 },
  total: {
    minWidth: TARGET,
    minHeight: 58,
    paddingVertical: 6,
    paddingHorizontal: 5,
    justifyContent: "center",
    borderRadius: 17,
    backgroundColor: palette.glass,
  },
  lit: { backgroundColor: palette.accent },
}));
