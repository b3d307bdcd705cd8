import { useTranslation } from "react-i18next";

import Targets from "@/src/components/features/selection/Targets";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import { stopSelecting } from "@/src/store/listStore";
import { deleteMonitors } from "@/src/store/monitorActions";

export default function DeleteSheet({ monitors, onClose }) {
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
      onConfirm={() =>
        deleteMonitors(monitors.map(({ id }) => id)).then(stopSelecting)
      }
      onClose={onClose}
    >
      {count > 1 && <Targets monitors={monitors} />}
    </ConfirmSheet>
  );
}
