import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import OfferSheet from "@/src/components/features/sharing/OfferSheet";
import Sheet from "@/src/components/layout/Sheet";
import Banner from "@/src/components/ui/Banner";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import { dismissLink, noteOpened, useLinkStore } from "@/src/store/linkStore";
import { monitorLink } from "@/src/utils/inventory/link";

/** Acts on the link that the app was opened with. */
export default function IncomingLink() {
  const { t } = useTranslation();
  const open = useOpenMonitor();
  const { savedId, offer, problem } = useLinkStore();

  useEffect(() => {
    if (!savedId) return;
    noteOpened();
    open(savedId);
  }, [savedId, open]);

  if (offer)
    return (
      <OfferSheet
        key={monitorLink(offer)}
        offer={offer}
        onClose={dismissLink}
      />
    );
  return (
    problem && (
      <Sheet title={t("card.broken")} onClose={dismissLink}>
        <Banner message={t(`importing.problem.${problem.code}`)} />
      </Sheet>
    )
  );
}
