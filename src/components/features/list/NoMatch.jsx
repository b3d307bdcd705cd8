import { useTranslation } from "react-i18next";

import EmptyState from "@/src/components/ui/EmptyState";
import PillButton from "@/src/components/ui/PillButton";
import { setFilter, useListStore } from "@/src/store/listStore";

/** What the list shows when its search or filter leaves no monitor. */
export default function NoMatch() {
  const { t } = useTranslation();
  const filter = useListStore((list) => list.filter);
  return (
    <EmptyState
      icon={filter ? "filter-outline" : "magnify"}
      title={t("list.noMatch")}
      message={
        filter
          ? t("list.filteredHelp", {
              filter: t(`totals.${filter}`, { count: 0 }),
            })
          : t("list.noMatchHelp")
      }
    >
      {filter && (
        <PillButton
          text={t("list.clearFilter")}
          onPress={() => setFilter(null)}
        />
      )}
    </EmptyState>
  );
}
