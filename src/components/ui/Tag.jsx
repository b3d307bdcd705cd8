import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";

export default function Tag({ children }) {
  return (
    <Words size="tiny" tone="muted" style={useStyles().tag}>
      {children}
    </Words>
  );
}

const useStyles = themedStyles((palette) => ({
  tag: {
    alignSelf: "flex-start",
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.muted,
  },
}));
