import MonitorForm from "@/src/components/features/editor/MonitorForm";
import useScreenMonitor from "@/src/hooks/navigation/useScreenMonitor";

export default function EditorScreen({ route }) {
  const monitor = useScreenMonitor();
  return (
    monitor && <MonitorForm monitor={monitor} focus={route.params.focus} />
  );
}
