import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import MoveList from "@/src/components/features/identity/MoveList";
import Sheet from "@/src/components/layout/Sheet";
import Banner from "@/src/components/ui/Banner";
import useCancellable from "@/src/hooks/work/useCancellable";
import { followMoves } from "@/src/store/identityActions";

/** The moves that are known. With a `otherMac`, it first looks who has taken that panel's saved address. */
export default function FixAddressesSheet({ otherMac, onClose }) {
  const { t } = useTranslation();
  const [mac] = useState(otherMac);
  const { run, ...search } = useCancellable();

  useEffect(() => {
    if (mac) run((signal) => followMoves(mac, signal).then(() => "done"));
  }, [mac, run]);

  return (
    <Sheet title={t("identity.fix")} onClose={onClose}>
      {mac && !search.value ? (
        <Banner
          tone="accent"
          icon="lan-pending"
          message={t("identity.looking")}
        />
      ) : (
        <MoveList onClose={onClose} />
      )}
    </Sheet>
  );
}
