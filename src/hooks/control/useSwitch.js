import { useTranslation } from "react-i18next";

import { UNKNOWN } from "@/constants/marks";
import { PARAMS } from "@/constants/params";
import useParam from "@/src/hooks/control/useParam";

/** A toggle of the active monitor, as props for a tile or a pill. */
export default function useSwitch(key) {
  const { t } = useTranslation();
  const { value, disabled, onChange } = useParam(key);
  return {
    role: "switch",
    text: t(PARAMS[key].label),
    note: value === null && !disabled ? UNKNOWN : undefined,
    checked: value === true,
    disabled,
    onPress: () => onChange(!value),
  };
}
