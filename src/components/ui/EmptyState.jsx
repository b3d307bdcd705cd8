import { View } from "react-native";

import Glyph from "@/src/components/ui/Glyph";
import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";

/** Says why there is nothing here. Its children are the ways on. */
export default function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.disc}>
        <Glyph name={icon} size={48} tone="accent" />
      </View>
      <Words role="heading" aria-level={2} size="title" weight="bold" centred>
        {title}
      </Words>
      <Words weight="regular" tone="muted" centred style={styles.message}>
        {message}
      </Words>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    justifyContent: "center",
    padding: 20,
    gap: 10,
  },
  disc: {
    alignSelf: "center",
    padding: 28,
    marginBottom: 8,
    borderRadius: 60,
    backgroundColor: palette.card,
  },
  message: { marginBottom: 14 },
}));
