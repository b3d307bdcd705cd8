import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import FixAddressesSheet from "@/src/components/features/identity/FixAddressesSheet";
import Banner from "@/src/components/ui/Banner";
import { knownMoves } from "@/src/store/identityActions";
import { useSavedStore } from "@/src/store/savedStore";

/** Offers "Fix addresses" when saved monitors have answered at each other's addresses. */
export default function MovedBanner() {
  const { t } = useTranslation();
  const [fixing, setFixing] = useState(false);
  const monitors = useSavedStore((saved) => saved.monitors);
  const count = useMemo(() => knownMoves(monitors).length, [monitors]);
  return (
    <>
      {count > 0 && (
        <Banner
          tone="busy"
          icon="swap-horizontal"
          message={t("identity.moved", { count })}
          actions={[
            {
              text: t("identity.fix"),
              look: "filled",
              onPress: () => setFixing(true),
            },
          ]}
        />
      )}
      {fixing && <FixAddressesSheet onClose={() => setFixing(false)} />}
    </>
  );
}
