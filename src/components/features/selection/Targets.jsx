import { StyleSheet } from "react-native";

import Card from "@/src/components/ui/Card";
import Glyph from "@/src/components/ui/Glyph";
import Words from "@/src/components/ui/Words";
import useListWording from "@/src/hooks/list/useListWording";

/** Names what an action will touch, since a search or a filter may hide ticked rows. */
export default function Targets({ monitors }) {
  const { targets } = useListWording();
  return (
    monitors.length > 0 && (
      <Card style={styles.card}>
        <Glyph name="monitor-multiple" tone="accent" />
        <Words size="small" style={styles.text}>
          {targets(monitors)}
        </Words>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 16,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  text: { flex: 1 },
});
