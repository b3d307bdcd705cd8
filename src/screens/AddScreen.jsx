import MonitorForm from "@/src/components/features/editor/MonitorForm";

/** A new monitor, blank or from a link's `offer`. */
export default function AddScreen({ route }) {
  return <MonitorForm monitor={route.params?.offer} focus="name" />;
}
