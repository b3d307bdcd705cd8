import MonitorForm from "@/src/components/features/editor/MonitorForm";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";

/** A new monitor, blank or from a card's `offer`. Whoever opened a card wants to control its monitor. */
export default function AddScreen({ route }) {
  const open = useOpenMonitor();
  const offer = route.params?.offer;
  return <MonitorForm monitor={offer} focus="name" onSaved={offer && open} />;
}
