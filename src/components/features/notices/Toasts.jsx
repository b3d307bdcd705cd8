import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import Toast from "@/src/components/layout/Toast";
import { feelFailure } from "@/src/components/ui/haptics";
import { dismissNotice, useNoticeStore } from "@/src/store/noticeStore";

const BRIEF_MS = 3000;
// A failure takes longer to read, and a button to reach.
const LONG_MS = 8000;

/** Shows the stores' passing messages. Each replaces the last. */
export default function Toasts() {
  const { t } = useTranslation();
  const { notice } = useNoticeStore();

  useEffect(() => {
    if (!notice) return undefined;
    if (notice.failed) feelFailure();
    const timer = setTimeout(
      dismissNotice,
      notice.failed || notice.action ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { key, values, failed, action } = notice;
  const act = () => {
    dismissNotice();
    action.onPress();
  };
  return (
    <Toast
      message={t(key, values)}
      failed={failed}
      action={action && { text: t(action.key), onPress: act }}
    />
  );
}
