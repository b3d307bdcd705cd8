import useControlsEnabled from "@/src/hooks/control/useControlsEnabled";
import {
  setValue,
  slideValue,
  useSessionStore,
} from "@/src/store/sessionStore";

/** One parameter of the active monitor, as props for its control. */
export default function useParam(key) {
  return {
    value: useSessionStore((session) => session.values[key]),
    disabled: !useControlsEnabled(),
    onChange: (value) => setValue(key, value),
    onSlide: (value) => slideValue(key, value),
  };
}
