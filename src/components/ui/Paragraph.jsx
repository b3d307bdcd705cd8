import { StyleSheet } from "react-native";

import Words from "@/src/components/ui/Words";

export default function Paragraph(props) {
  return (
    <Words weight="regular" tone="muted" style={styles.paragraph} {...props} />
  );
}

const styles = StyleSheet.create({
  paragraph: { marginHorizontal: 8, lineHeight: 22 },
});
