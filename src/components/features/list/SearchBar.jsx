import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER } from "@/constants/metrics";
import Field from "@/src/components/ui/Field";
import RoundButton from "@/src/components/ui/RoundButton";
import { setQuery, useListStore } from "@/src/store/listStore";

export default function SearchBar() {
  const { t } = useTranslation();
  const query = useListStore((list) => list.query ?? "");
  return (
    <View style={styles.bar}>
      <Field
        label={t("list.search")}
        hideLabel
        placeholder={t("list.searchHint")}
        value={query}
        onChangeText={setQuery}
        autoFocus={query === ""}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.field}
      />
      <RoundButton
        icon="close"
        look="plain"
        label={t("list.closeSearch")}
        onPress={() => setQuery(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    marginHorizontal: GUTTER,
    marginBottom: GAP,
  },
  field: { flex: 1 },
});
