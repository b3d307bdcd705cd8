import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ImportRow, {
  KINDS,
} from "@/src/components/features/importing/ImportRow";
import HeaderBar from "@/src/components/layout/HeaderBar";
import ListPage from "@/src/components/layout/ListPage";
import Banner from "@/src/components/ui/Banner";
import PillButton from "@/src/components/ui/PillButton";
import useWording from "@/src/hooks/app/useWording";

/** What an import would do. `ticked` is the set of rows that it will save. */
export default function ImportPreview({ rows, ticked, onTick, onConfirm }) {
  const { t } = useTranslation();
  const say = useWording();
  const focused = useIsFocused();
  if (!focused) return null;

  const ofKind = (kind) => rows.filter((row) => row.kind === kind);
  const totals = Object.keys(KINDS)
    .filter((kind) => ofKind(kind).length > 0)
    .map((kind) =>
      t(`importing.totals.${kind}`, { count: ofKind(kind).length }),
    );
  const conflicts = ofKind("conflict");
  const acceptAll = {
    text: t("importing.acceptConflicts"),
    onPress: () => onTick(conflicts, true),
  };

  return (
    <ListPage
      header={<HeaderBar title={t("importing.title")} />}
      intro={
        <Banner
          tone="accent"
          title={say.totals(totals)}
          message={t(
            conflicts.length > 0
              ? "importing.conflictHelp"
              : "importing.previewHelp",
          )}
          actions={conflicts.length > 1 ? [acceptAll] : []}
        />
      }
      footer={
        <PillButton
          text={t("importing.confirm", { count: ticked.size })}
          look="filled"
          disabled={ticked.size === 0}
          onPress={onConfirm}
        />
      }
      data={rows}
      renderItem={({ item }) => (
        <ImportRow row={item} ticked={ticked.has(item)} onTick={onTick} />
      )}
    />
  );
}
