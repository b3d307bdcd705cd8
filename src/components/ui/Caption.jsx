import { StyleSheet } from "react-native";

import Words from "@/src/components/ui/Words";

export default function Caption({ children }) {
  return (
    <Words
      role="heading"
      aria-level={2}
      size="tiny"
      weight="bold"
      tone="muted"
      style={styles.caption}
    >
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  caption: {
    textTransform: "uppercase",
    letterSpacing: 1,
    marginHorizontal: 8,
    marginTop: 3,
    marginBottom: 6,
  },
});
