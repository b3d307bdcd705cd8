import { useTranslation } from "react-i18next";

import MoveList from "@/src/components/features/identity/MoveList";
import Sheet from "@/src/components/layout/Sheet";

export default function FixAddressesSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("identity.fix")} onClose={onClose}>
      <MoveList onClose={onClose} />
    </Sheet>
  );
}
