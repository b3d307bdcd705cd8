import { UNKNOWN } from "@/constants/marks";
import useParam from "@/src/hooks/control/useParam";

/** A toggle of the active monitor, as props for a tile or a pill. */
export default function useSwitch(key, label) {
  const { value, disabled, onChange } = useParam(key);
  return {
    role: "switch",
    label,
    text: value === null ? `${label} ${UNKNOWN}` : label,
    checked: value === true,
    disabled,
    onPress: () => onChange(!value),
  };
}
