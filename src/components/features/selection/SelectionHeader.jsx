import { useTranslation } from "react-i18next";

import HeaderBar from "@/src/components/layout/HeaderBar";
import PillButton from "@/src/components/ui/PillButton";
import RoundButton from "@/src/components/ui/RoundButton";
import useSelectedMonitors from "@/src/hooks/list/useSelectedMonitors";
import {
  allSelected,
  stopSelecting,
  toggleSelected,
  useListStore,
} from "@/src/store/listStore";

/** "Select all" takes the monitors that the search and the filter leave `shown`. */
export default function SelectionHeader({ shown }) {
  const { t } = useTranslation();
  const ids = shown.map(({ id }) => id);
  const all = useListStore(allSelected(ids));
  return (
    <HeaderBar
      title={t("selection.count", { count: useSelectedMonitors().length })}
      start={
        <RoundButton
          icon="close"
          label={t("selection.stop")}
          onPress={stopSelecting}
        />
      }
      status={
        <PillButton
          compact
          text={t(all ? "selection.none" : "selection.all")}
          onPress={() => toggleSelected(ids)}
        />
      }
    />
  );
}
