import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { GAP, GUTTER, TARGET } from "@/constants/metrics";
import PresetsSheet from "@/src/components/features/presets/PresetsSheet";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import PillButton from "@/src/components/ui/PillButton";
import RoundButton from "@/src/components/ui/RoundButton";
import Words from "@/src/components/ui/Words";
import useControlLayout from "@/src/hooks/control/useControlLayout";
import useTaskButton from "@/src/hooks/control/useTaskButton";
import { useSavedStore } from "@/src/store/savedStore";

// More large buttons would push the inputs out of sight.
const MOST_LARGE = 2;

/** A button for each preset: a row of chips, or in two columns a card of their own. */
export default memo(function PresetButtons() {
  const { t } = useTranslation();
  const { twoColumns, large, captions } = useControlLayout();
  const [managing, setManaging] = useState(false);
  const taskButton = useTaskButton();
  const presets = useSavedStore((saved) => saved.prefs.presets);
  const largeButtons = large && presets.length <= MOST_LARGE;
  const buttons = presets.map((preset) => (
    <PillButton
      key={preset.id}
      text={preset.name}
      icon="play-outline"
      large={largeButtons}
      compact={!largeButtons}
      style={!twoColumns && styles.chip}
      {...taskButton({ type: "preset", preset })}
    />
  ));

  if (twoColumns) {
    return (
      <Card caption={captions && t("presets.title")} style={styles.card}>
        {buttons.length > 0 ? (
          <ButtonRow style={styles.fill}>{buttons}</ButtonRow>
        ) : (
          <Words size="small" tone="muted" style={[styles.fill, styles.help]}>
            {t("presets.help")}
          </Words>
        )}
        <RoundButton
          icon={buttons.length > 0 ? "pencil-outline" : "plus"}
          size={large ? 56 : TARGET}
          label={t("presets.title")}
          onPress={() => setManaging(true)}
        />
        {managing && <PresetsSheet onClose={() => setManaging(false)} />}
      </Card>
    );
  }
  return (
    buttons.length > 0 && (
      <ScrollView
        horizontal
        // A keyboard scrolls it by its buttons, which it cannot reach while they are disabled.
        tabIndex={taskButton().disabled ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {buttons}
      </ScrollView>
    )
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: GAP },
  fill: { flex: 1 },
  help: { marginLeft: GAP },
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER, gap: GAP },
  chip: { maxWidth: 260, paddingRight: 18 },
});
