import { StyleSheet, View } from "react-native";

import Glyph from "@/src/components/ui/Glyph";
import Words from "@/src/components/ui/Words";

const LONG_TITLE = 22;

export default function HeaderTitle({ title, subtitle, icon }) {
  return (
    <View style={styles.titles}>
      <View style={styles.line}>
        <Words
          role="heading"
          aria-level={1}
          size={title.length > LONG_TITLE ? "body" : "heading"}
          weight="bold"
          style={styles.title}
        >
          {title}
        </Words>
        {icon && <Glyph name={icon} size={18} tone="muted" />}
      </View>
      {subtitle && (
        <Words size="tiny" weight="regular" tone="muted">
          {subtitle}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1, paddingVertical: 2 },
  line: { flexDirection: "row", alignItems: "center" },
  title: { flexShrink: 1 },
});
