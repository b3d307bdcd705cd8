import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useListWording from "@/src/hooks/list/useListWording";
import useSite from "@/src/hooks/list/useSite";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import { findingOf, useFindingStore } from "@/src/store/findingStore";
import { concernsOf } from "@/src/utils/monitors/concerns";

// The editor's field that mends a concern. Most others are mended from Control.
const FIELD_TO_EDIT = {
  noMac: "mac",
  sameMac: "mac",
  sameAddress: "host",
  otherSubnet: "wakeAddress",
  wrongWakeAddress: "wakeAddress",
};

/**
 * A monitor's concerns, each as its `reason` and a card row that leads to the `remedy`.
 * `onFix` gets the MAC of a saved monitor that has its address, to open Fix addresses with.
 */
export default function useConcerns(monitor, { onLeave, onFix } = {}) {
  const { t } = useTranslation();
  const { age } = useListWording();
  const navigation = useNavigation();
  const open = useOpenMonitor();
  const finding = useFindingStore((findings) => findingOf(findings, monitor));
  const { id } = monitor;

  function mend(code, other) {
    if (code === "savedPanel") return onFix(other.mac);
    const focus = FIELD_TO_EDIT[code];
    onLeave?.();
    if (focus) navigation.navigate("Editor", { id, focus });
    else open(id);
  }

  return concernsOf(monitor, finding, useSite()).map(
    ({ code, other, answeredAt }) => ({
      reason: t(`concern.${code}.reason`, {
        context: answeredAt ? "known" : undefined,
        name: other?.name,
        age: answeredAt && age(answeredAt),
      }),
      remedy: {
        icon: "wrench-outline",
        title: t(`concern.${code}.remedy`),
        detail: t(`concern.${code}.help`),
        onPress: () => mend(code, other),
      },
    }),
  );
}
