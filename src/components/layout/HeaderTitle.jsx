import { StyleSheet, View } from "react-native";

import Words from "@/src/components/ui/Words";

export default function HeaderTitle({ title, subtitle }) {
  return (
    <View style={styles.titles}>
      <Words role="heading" size="heading" weight="bold">
        {title}
      </Words>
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
});
