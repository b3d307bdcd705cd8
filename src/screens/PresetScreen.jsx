import PresetForm from "@/src/components/features/presets/PresetForm";
import useScreenMonitor from "@/src/hooks/useScreenMonitor";
import useWatchedKeys from "@/src/hooks/useWatchedKeys";
import { PRESET_KEYS } from "@/src/utils/monitors/presets";

export default function PresetScreen({ route }) {
  const monitor = useScreenMonitor();
  useWatchedKeys(PRESET_KEYS);
  return (
    monitor && <PresetForm monitor={monitor} preset={route.params.preset} />
  );
}
