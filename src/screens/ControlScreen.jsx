import ControlPage from "@/src/components/features/control/ControlPage";
import useScreenMonitor from "@/src/hooks/useScreenMonitor";

export default function ControlScreen() {
  const monitor = useScreenMonitor();
  // The key ends a drag or an open sheet with its monitor.
  return monitor && <ControlPage key={monitor.id} monitor={monitor} />;
}
