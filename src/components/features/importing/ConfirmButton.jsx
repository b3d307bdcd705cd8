import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GAP } from "@/constants/metrics";
import Banner from "@/src/components/ui/Banner";
import PillButton from "@/src/components/ui/PillButton";
import Words from "@/src/components/ui/Words";
import { useSavedStore } from "@/src/store/savedStore";
import { canBeTicked } from "@/src/utils/inventory/previewImport";
import { MAX_MONITORS } from "@/src/utils/monitors/record";

function whyNoneIsTicked({ isMixed, rows, settings }) {
  const offered = [...rows, ...settings].filter(canBeTicked);
  if (offered.length === 0) return "nothing";
  return isMixed && offered.every(({ kind }) => kind === "new")
    ? "mixed"
    : "waiting";
}

/** Saves what is ticked, or says what stands in the way. */
export default function ConfirmButton({ preview, ticked, onConfirm }) {
  const { t } = useTranslation();
  const savedCount = useSavedStore(({ monitors }) => monitors.length);
  const rows = preview.rows.filter((row) => ticked.has(row));
  const added = rows.filter(({ kind }) => kind === "new");
  const excess = savedCount + added.length - MAX_MONITORS;

  if (preview.question)
    return <PillButton text={t("importing.answerFirst")} disabled />;
  if (excess > 0) {
    const values = { count: excess, limit: MAX_MONITORS };
    return <Banner tone="busy" message={t("importing.tooMany", values)} />;
  }
  return (
    <>
      {ticked.size === 0 && (
        <Words size="small" weight="regular" centred style={styles.reason}>
          {t(`importing.noneTicked.${whyNoneIsTicked(preview)}`)}
        </Words>
      )}
      <PillButton
        text={
          ticked.size > rows.length
            ? t("importing.confirmSetup")
            : t("importing.confirm", { count: rows.length })
        }
        look="filled"
        disabled={ticked.size === 0}
        onPress={onConfirm}
      />
    </>
  );
}

const styles = StyleSheet.create({ reason: { marginBottom: GAP } });
