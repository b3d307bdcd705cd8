import PresetForm from "@/src/components/features/presets/PresetForm";
import useWatchedKeys from "@/src/hooks/control/useWatchedKeys";
import useScreenMonitor from "@/src/hooks/navigation/useScreenMonitor";
import { PRESET_KEYS } from "@/src/utils/monitors/presets";

export default function PresetScreen({ route }) {
  const monitor = useScreenMonitor();
  useWatchedKeys(PRESET_KEYS);
  return (
    monitor && <PresetForm monitor={monitor} preset={route.params.preset} />
  );
}
