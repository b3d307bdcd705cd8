import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/src/components/layout/ConfirmSheet";

export default function DeleteSheet({ monitors, onConfirm, onClose }) {
  const { t } = useTranslation();
  const count = monitors.length;
  return (
    <ConfirmSheet
      title={
        count === 1
          ? t("common.deleteQuestion", { name: monitors[0].name })
          : t("selection.deleteQuestion", { count })
      }
      message={t("list.deleteHelp", { count })}
      confirmText={t("common.delete")}
      danger
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
