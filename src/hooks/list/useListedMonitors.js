import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import useSite from "@/src/hooks/list/useSite";
import { findingOf, useFindingStore } from "@/src/store/findingStore";
import { useListStore } from "@/src/store/listStore";
import { inListOrder, search } from "@/src/utils/monitors/listing";
import { totalsOf } from "@/src/utils/monitors/totals";

/** In list order, the `site`'s monitors that the search has `found`, and those that the filter leaves `shown`. */
export default function useListedMonitors() {
  const site = useSite();
  const query = useListStore((list) => list.query ?? "");
  const filter = useListStore((list) => list.filter);
  const ordered = useMemo(() => inListOrder(site.monitors), [site.monitors]);
  const found = useMemo(() => search(ordered, query), [ordered, query]);
  // A finding redraws the whole list only if it moves a monitor in or out of the filter.
  const shown = useFindingStore(
    useShallow((findings) =>
      filter
        ? found.filter((monitor) =>
            totalsOf(monitor, findingOf(findings, monitor), site).includes(
              filter,
            ),
          )
        : found,
    ),
  );
  return { site, found, shown };
}
