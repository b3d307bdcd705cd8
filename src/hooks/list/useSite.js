import { useMemo } from "react";

import { usePhoneStore } from "@/src/store/phoneStore";
import { useSavedStore } from "@/src/store/savedStore";
import { otherSubnetTest } from "@/src/utils/monitors/concerns";

/** What a monitor's concerns depend on besides itself: the other monitors and the phone's network. */
export default function useSite() {
  const monitors = useSavedStore((saved) => saved.monitors);
  const address = usePhoneStore((phone) => phone.address);
  const netmask = usePhoneStore((phone) => phone.netmask);
  const onOtherSubnet = useMemo(
    () => otherSubnetTest({ address, netmask }),
    [address, netmask],
  );
  return useMemo(
    () => ({ monitors, onOtherSubnet }),
    [monitors, onOtherSubnet],
  );
}
