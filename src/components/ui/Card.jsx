import { Children } from "react";
import { View } from "react-native";

import { CARD_RADIUS, GUTTER } from "@/constants/metrics";
import Caption from "@/src/components/ui/Caption";
import themedStyles from "@/src/hooks/theme/themedStyles";

/** A rounded ground under a caption. With `ruled`, a line divides its children. With `grow`, it takes spare height. */
export default function Card({
  caption,
  ruled,
  grow,
  style,
  children,
  ...rest
}) {
  const styles = useStyles();
  const rule = (child, index) => (
    <View key={child.key} style={index > 0 && styles.ruledRow}>
      {child}
    </View>
  );
  return (
    <View style={grow && styles.grown}>
      {caption && <Caption>{caption}</Caption>}
      <View
        style={[
          styles.card,
          ruled && styles.ruled,
          grow && styles.grown,
          style,
        ]}
        {...rest}
      >
        {ruled ? Children.toArray(children).map(rule) : children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    borderRadius: CARD_RADIUS,
    padding: GUTTER,
    gap: GUTTER,
    backgroundColor: palette.card,
  },
  grown: { flexGrow: 1 },
  ruled: { paddingVertical: 2, gap: 0 },
  ruledRow: { borderTopWidth: 1, borderTopColor: palette.line },
}));
