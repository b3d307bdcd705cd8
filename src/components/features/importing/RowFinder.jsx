import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { FONTS, GAP, TARGET, TEXT_SIZES } from "@/constants/metrics";
import Glyph from "@/src/components/ui/Glyph";
import PillButton from "@/src/components/ui/PillButton";
import Words from "@/src/components/ui/Words";
import useWording from "@/src/hooks/app/useWording";
import themedStyles from "@/src/hooks/theme/themedStyles";
import usePalette from "@/src/hooks/theme/usePalette";
import { canBeTicked, totalsOf } from "@/src/utils/inventory/previewImport";

/** Search over all `rows`, the totals of those `found`, and one tap to tick them. */
export default function RowFinder({
  rows,
  found,
  query,
  ticked,
  onChangeQuery,
  onTick,
}) {
  const { t } = useTranslation();
  const say = useWording();
  const palette = usePalette();
  const styles = useStyles();

  const totals = totalsOf(found).map(([total, count]) =>
    t(`importing.totals.${total}`, { count }),
  );
  const offered = found.filter(canBeTicked);
  const isSearching = query.trim() !== "";
  function shortcut() {
    if (isSearching) return ["tickOnly", { off: rows, on: offered }];
    return offered.some((row) => ticked.has(row))
      ? ["tickNone", { off: rows }]
      : ["tickAll", { on: offered }];
  }
  const [action, ticks] = shortcut();

  return (
    <>
      <View style={styles.search}>
        <Glyph name="magnify" />
        <TextInput
          aria-label={t("importing.search")}
          placeholder={t("importing.search")}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          enterKeyHint="search"
          cursorColor={palette.accent}
          placeholderTextColor={palette.placeholder}
          style={styles.input}
          value={query}
          onChangeText={onChangeQuery}
        />
        {isSearching && (
          <Words size="small" weight="regular" tone="muted">
            {t("importing.some", { done: found.length, total: rows.length })}
          </Words>
        )}
      </View>
      <View style={styles.summary}>
        <View role="status" aria-live="polite" style={styles.totals}>
          <Words size="small" weight="regular" tone="muted">
            {found.length > 0 ? say.totals(totals) : t("importing.noMatch")}
          </Words>
        </View>
        {offered.length > 0 && (
          <PillButton
            compact
            text={t(`importing.${action}`)}
            style={styles.shortcut}
            onPress={() => onTick(ticks)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  search: {
    paddingHorizontal: 16,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.glass,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    color: palette.ink,
    fontFamily: FONTS.medium,
    fontSize: TEXT_SIZES.body,
  },
  summary: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
  },
  totals: { flex: 1, marginLeft: 10 },
  shortcut: { maxWidth: "55%", paddingHorizontal: 16 },
}));
