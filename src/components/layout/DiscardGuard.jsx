import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/src/components/layout/ConfirmSheet";

/** Asks before the screen closes on typed text. */
export default function DiscardGuard({ unsaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmSheet
        title={t("common.discardQuestion")}
        confirmText={t("common.discard")}
        cancelText={t("common.keepEditing")}
        danger
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
