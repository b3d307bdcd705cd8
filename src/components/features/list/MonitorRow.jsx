import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GAP } from "@/constants/metrics";
import RowConcerns from "@/src/components/features/list/RowConcerns";
import RowRemedies from "@/src/components/features/list/RowRemedies";
import RowStatus from "@/src/components/features/list/RowStatus";
import Glyph from "@/src/components/ui/Glyph";
import Mark from "@/src/components/ui/Mark";
import RoundButton from "@/src/components/ui/RoundButton";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";
import { toggleSelected, useListStore } from "@/src/store/listStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { endpointOf } from "@/src/utils/network/address";

/** It picks its own state out of the stores, so that one monitor's change redraws one row. */
export default memo(function MonitorRow({
  monitor,
  beside,
  several,
  selecting,
  onOpen,
  onMenu,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, name, note, starred } = monitor;
  const active = useSessionStore((session) => session.monitor?.id === id);
  const checked = useListStore((list) => Boolean(list.selected?.has(id)));
  const searching = useListStore((list) => Boolean(note && list.query));
  const mending = useListStore((list) => list.filter === "concern");
  const outlined = selecting ? checked : active && beside;
  const control = selecting
    ? { role: "checkbox", checked, onPress: () => toggleSelected([id]) }
    : { onPress: () => onOpen(id), onLongPress: () => onMenu(monitor) };

  return (
    <View style={[styles.row, outlined && styles.outlined]}>
      <View style={styles.line}>
        <Tappable style={styles.main} {...control}>
          <View style={[styles.disc, active && styles.activeDisc]}>
            <Glyph
              name={starred ? "star" : "monitor"}
              size={24}
              tone={active ? "onAccent" : "ink"}
            />
          </View>
          <View style={styles.text}>
            <Words size="small" weight="regular" tone="muted">
              <Words weight="bold">{name}</Words>
              {` · ${endpointOf(monitor)}`}
            </Words>
            <RowStatus monitor={monitor} several={several} />
            {several && <RowConcerns monitor={monitor} />}
            {searching && (
              <Words size="small" weight="regular" tone="muted">
                {note}
              </Words>
            )}
          </View>
          {selecting && (
            <View style={styles.mark}>
              <Mark kind="checkbox" checked={checked} />
            </View>
          )}
        </Tappable>
        {!selecting && (
          <RoundButton
            icon="dots-vertical"
            label={t("list.optionsFor", { name })}
            onPress={() => onMenu(monitor)}
          />
        )}
      </View>
      {mending && !selecting && <RowRemedies monitor={monitor} />}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    marginBottom: GAP,
    borderRadius: 33,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: palette.card,
  },
  outlined: { borderColor: palette.accent },
  line: { paddingRight: 4, flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    padding: 8,
    paddingRight: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    borderRadius: 31,
  },
  disc: {
    width: 46,
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 23,
    backgroundColor: palette.glass,
  },
  activeDisc: { backgroundColor: palette.accent },
  text: { flex: 1, gap: 2 },
  mark: { paddingHorizontal: 12 },
}));
