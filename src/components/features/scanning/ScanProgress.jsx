import { ActivityIndicator, StyleSheet, View } from "react-native";

import Card from "@/src/components/ui/Card";
import Words from "@/src/components/ui/Words";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import usePalette from "@/src/hooks/theme/usePalette";

/** Android turns this spinner itself, so it keeps moving while JavaScript decodes a photo. */
export default function ScanProgress({ text }) {
  const { accent } = usePalette();
  useAnnouncement(text);
  return (
    <Card>
      <View style={styles.frame}>
        <ActivityIndicator aria-label={text} size="large" color={accent} />
        <Words weight="strong" centred>
          {text}
        </Words>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // As high as the two rows that it replaces, so that the sheet stands still.
  frame: { minHeight: 95, justifyContent: "center", gap: 10 },
});
