import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";
import { useNoticeStore } from "@/src/store/noticeStore";

/** What has failed since a sheet opened, because the sheet covers the toast. */
export default function SheetFailure() {
  const { t } = useTranslation();
  const { notice } = useNoticeStore();
  const [earlier] = useState(notice);
  return (
    notice !== earlier &&
    notice?.failed && <Banner message={t(notice.key, notice.values)} />
  );
}
