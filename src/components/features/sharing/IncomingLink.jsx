import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import OfferSheet from "@/src/components/features/sharing/OfferSheet";
import Sheet from "@/src/components/layout/Sheet";
import Banner from "@/src/components/ui/Banner";
import useOpenMonitor from "@/src/hooks/navigation/useOpenMonitor";
import { dismissLink, useLinkStore } from "@/src/store/linkStore";

/** Acts on the link that the app was opened with. */
export default function IncomingLink() {
  const { t } = useTranslation();
  const open = useOpenMonitor();
  const { savedId, offer, namesake, problem } = useLinkStore();

  useEffect(() => {
    if (!savedId) return;
    dismissLink();
    open(savedId);
  }, [savedId, open]);

  if (offer)
    return (
      <OfferSheet offer={offer} namesake={namesake} onClose={dismissLink} />
    );
  return (
    problem && (
      <Sheet title={t("sharing.brokenLink")} onClose={dismissLink}>
        <Banner message={t(`importing.problem.${problem.code}`)} />
      </Sheet>
    )
  );
}
