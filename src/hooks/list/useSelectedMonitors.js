import { useListStore } from "@/src/store/listStore";
import { useSavedStore } from "@/src/store/savedStore";

export default function useSelectedMonitors() {
  const selected = useListStore((list) => list.selected);
  return useSavedStore((saved) => saved.monitors).filter(({ id }) =>
    selected?.has(id),
  );
}
