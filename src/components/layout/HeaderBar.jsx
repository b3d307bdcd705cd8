import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GAP, GUTTER, HEADER_HEIGHT } from "@/constants/metrics";
import HeaderTitle from "@/src/components/layout/HeaderTitle";
import RoundButton from "@/src/components/ui/RoundButton";
import usePanes from "@/src/hooks/navigation/usePanes";
import themedStyles from "@/src/hooks/theme/themedStyles";
import { useNoticeStore } from "@/src/store/noticeStore";

/**
 * The floating pill on top of a screen. `start` replaces the Back button, or with false
 * removes it, and children replace the title. `status` moves under a long title.
 */
export default function HeaderBar({
  title,
  subtitle,
  start,
  status,
  end,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { twoPanes } = usePanes();
  // A toast leaves room for a Back button, where a title without one would show its first letters.
  const halfCovered = useNoticeStore(
    ({ notice }) => Boolean(notice) && start === false && !twoPanes,
  );
  return (
    <View style={styles.bar}>
      {start ?? (
        <RoundButton
          icon="chevron-left"
          label={t("common.back")}
          onPress={navigation.goBack}
        />
      )}
      <View
        style={[
          styles.middle,
          start === false && styles.inset,
          halfCovered && styles.hidden,
        ]}
      >
        {children ?? <HeaderTitle title={title} subtitle={subtitle} />}
        {status}
      </View>
      {end}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: HEADER_HEIGHT,
    marginHorizontal: GUTTER,
    marginVertical: GAP,
    padding: 4,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: HEADER_HEIGHT / 2,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.glass,
  },
  middle: {
    flex: 1,
    marginLeft: 4,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 4,
  },
  hidden: { opacity: 0 },
  inset: { marginLeft: 18 },
}));
