import InputsForm from "@/src/components/features/editor/InputsForm";
import useScreenMonitor from "@/src/hooks/navigation/useScreenMonitor";

export default function InputsScreen() {
  const monitor = useScreenMonitor();
  return monitor && <InputsForm monitor={monitor} />;
}
