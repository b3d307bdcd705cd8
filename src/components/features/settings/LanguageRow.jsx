import { useState } from "react";
import { useTranslation } from "react-i18next";

import PickerSheet from "@/src/components/layout/PickerSheet";
import CardRow from "@/src/components/ui/CardRow";
import Paragraph from "@/src/components/ui/Paragraph";
import { LANGUAGES } from "@/src/i18n";
import { savePrefs, useSavedStore } from "@/src/store/savedStore";

export default function LanguageRow() {
  const { t } = useTranslation();
  const language = useSavedStore((saved) => saved.prefs.language);
  const [picking, setPicking] = useState(false);
  const nameOf = (code) =>
    code ? t("languageName", { lng: code }) : t("settings.phoneLanguage");

  return (
    <>
      <CardRow
        icon="cellphone-text"
        title={t("settings.language")}
        value={nameOf(language)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={t("settings.language")}
          choices={[null, ...LANGUAGES].map((code) => ({
            value: code,
            title: nameOf(code),
          }))}
          value={language}
          onPick={(code) => savePrefs({ language: code })}
          onClose={() => setPicking(false)}
        >
          <Paragraph>{t("settings.languageHelp")}</Paragraph>
        </PickerSheet>
      )}
    </>
  );
}
