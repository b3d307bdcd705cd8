import { View } from "react-native";

import Glyph from "@/src/components/ui/Glyph";
import Mark from "@/src/components/ui/Mark";
import Tag from "@/src/components/ui/Tag";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";

/** A row of a ruled card: a fact, or with `onPress` a button, switch, radio or checkbox. */
export default function CardRow({
  icon,
  title,
  detail,
  tag,
  value,
  danger,
  role = "button",
  ...control
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Glyph name={icon} size={20} tone={danger ? "bad" : "accent"} />
        </View>
      )}
      <View style={[styles.body, !icon && styles.inset]}>
        <View style={styles.titles}>
          <Words weight="strong" tone={danger ? "bad" : "ink"}>
            {title}
          </Words>
          {detail && (
            <Words size="small" weight="regular" tone="muted">
              {detail}
            </Words>
          )}
          {tag && <Tag>{tag}</Tag>}
        </View>
        {value && (
          <Words
            size="small"
            tone="muted"
            selectable={!control.onPress}
            style={styles.value}
          >
            {value}
          </Words>
        )}
      </View>
    </>
  );
  if (!control.onPress)
    return (
      <View accessible style={[styles.row, styles.fact]}>
        {content}
      </View>
    );

  const hint = [value, detail, tag].filter(Boolean).join(", ");
  return (
    <Tappable
      role={role}
      label={title}
      accessibilityHint={hint}
      style={styles.row}
      {...control}
    >
      {content}
      <Mark kind={role} checked={control.checked} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 57,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  fact: { paddingRight: 8 },
  icon: { padding: 8, borderRadius: 11, backgroundColor: palette.glass },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  inset: { marginLeft: 8 },
  titles: { flexShrink: 1, gap: 3 },
  value: { flexShrink: 1 },
}));
