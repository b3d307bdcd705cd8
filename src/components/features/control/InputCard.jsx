import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { INPUT_ICONS } from "@/constants/inputIcons";
import { UNKNOWN } from "@/constants/marks";
import { GAP, GUTTER } from "@/constants/metrics";
import Card from "@/src/components/ui/Card";
import Tile from "@/src/components/ui/Tile";
import Words from "@/src/components/ui/Words";
import useWording from "@/src/hooks/app/useWording";
import useParam from "@/src/hooks/control/useParam";
import { useSessionStore } from "@/src/store/sessionStore";
import { inputsToShow } from "@/src/utils/monitors/inputs";

const TILE_WIDTH = 88;

/** `width` is the room for the card, in units of normal-sized text. */
export default function InputCard({ monitor, width }) {
  const { t } = useTranslation();
  const say = useWording();
  const { value, disabled, onChange } = useParam("input");
  // Volume is read after the input, so by then the monitor has had its chance to name it.
  const unknown = useSessionStore(
    ({ values }) => values.input === null && values.volume !== null,
  );
  const inputs = inputsToShow(monitor, value);
  const columns = Math.max(
    2,
    Math.min(4, inputs.length, Math.floor(width / TILE_WIDTH)),
  );

  return (
    <Card
      caption={t("param.input")}
      role="radiogroup"
      aria-label={t("param.input")}
      style={styles.grid}
    >
      {inputs.map((input) => (
        <View
          key={input}
          style={[styles.cell, { width: `${99.9 / columns}%` }]}
        >
          <Tile
            role="radio"
            icon={INPUT_ICONS[input]}
            text={say.value("input", input, monitor)}
            checked={input === value}
            disabled={disabled}
            style={styles.tile}
            onPress={() => onChange(input)}
          />
        </View>
      ))}
      {unknown && (
        <Words size="small" tone="muted" centred style={styles.unknown}>
          {t("control.currentInput", { input: UNKNOWN })}
        </Words>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 0,
    padding: GUTTER - GAP / 2,
  },
  cell: { padding: GAP / 2 },
  tile: { flexGrow: 1 },
  unknown: { width: "100%", padding: GAP / 2 },
});
