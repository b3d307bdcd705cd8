import { useTranslation } from "react-i18next";

import Sheet from "@/src/components/layout/Sheet";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";

/** One question, with its children under the message. It closes on either answer. */
export default function ConfirmSheet({
  title,
  message,
  confirmText,
  cancelText,
  danger,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {message && <Paragraph>{message}</Paragraph>}
      {children}
      <ButtonRow>
        <PillButton text={cancelText ?? t("common.cancel")} onPress={onClose} />
        <PillButton
          text={confirmText}
          look={danger ? "danger" : "filled"}
          onPress={confirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
