import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TARGET } from "@/constants/metrics";
import Caption from "@/src/components/ui/Caption";
import Mark from "@/src/components/ui/Mark";
import Tappable from "@/src/components/ui/Tappable";
import {
  allSelected,
  toggleSelected,
  useListStore,
} from "@/src/store/listStore";

export default function GroupHeading({ heading, selecting }) {
  const { group, starred, members } = heading;
  const { t } = useTranslation();
  const checked = useListStore(allSelected(members));
  const name = group ?? t(starred ? "list.myRooms" : "list.noGroup");

  if (!selecting) return <Caption>{name}</Caption>;
  return (
    <Tappable
      role="checkbox"
      label={name}
      checked={checked}
      style={styles.row}
      onPress={() => toggleSelected(members)}
    >
      <View style={styles.name}>
        <Caption>{name}</Caption>
      </View>
      <Mark kind="checkbox" checked={checked} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    paddingRight: 18,
    flexDirection: "row",
    alignItems: "center",
  },
  name: { flex: 1 },
});
