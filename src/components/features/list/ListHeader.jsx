import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import SearchBar from "@/src/components/features/list/SearchBar";
import SelectionHeader from "@/src/components/features/selection/SelectionHeader";
import HeaderBar from "@/src/components/layout/HeaderBar";
import RoundButton from "@/src/components/ui/RoundButton";
import { setQuery, startSelecting, useListStore } from "@/src/store/listStore";

/** Search and Select appear only for someone with `several` monitors. */
export default function ListHeader({ shown, several }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searching = useListStore((list) => list.query !== null);
  const selecting = useListStore((list) => list.selected !== null);

  const buttons = (
    <>
      {several && !searching && (
        <RoundButton
          icon="magnify"
          label={t("list.search")}
          onPress={() => setQuery("")}
        />
      )}
      {several && (
        <RoundButton
          icon="checkbox-multiple-marked-outline"
          label={t("selection.start")}
          onPress={startSelecting}
        />
      )}
      <RoundButton
        icon="cog-outline"
        label={t("settings.title")}
        onPress={() =>
          navigation.navigate("Settings", undefined, { pop: true })
        }
      />
    </>
  );
  return (
    <>
      {selecting ? (
        <SelectionHeader shown={shown} />
      ) : (
        <HeaderBar title={t("list.title")} start={false} end={buttons} />
      )}
      {searching && <SearchBar />}
    </>
  );
}
