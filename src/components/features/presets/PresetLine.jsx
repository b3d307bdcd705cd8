import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TARGET } from "@/constants/metrics";
import { PARAMS } from "@/constants/params";
import ParamControl from "@/src/components/features/params/ParamControl";
import Mark from "@/src/components/ui/Mark";
import Tappable from "@/src/components/ui/Tappable";

/** One setting of a preset: its tick, and its value. Unticking calls `onChange` with null. */
export default function PresetLine({ kept, ...control }) {
  const { t } = useTranslation();
  const { name, value, onChange } = control;
  return (
    <View style={styles.line}>
      <Tappable
        role="checkbox"
        label={t(PARAMS[name].label)}
        checked={kept}
        style={styles.tick}
        onPress={() => onChange(kept ? null : value)}
      >
        <Mark kind="checkbox" checked={kept} />
      </Tappable>
      <View style={styles.control}>
        <ParamControl {...control} icon={null} disabled={!kept} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  tick: { width: TARGET, marginLeft: -6, paddingTop: 14, alignItems: "center" },
  control: { flex: 1 },
});
