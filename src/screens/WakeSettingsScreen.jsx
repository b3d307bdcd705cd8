import { useTranslation } from "react-i18next";

import FormPage from "@/src/components/layout/FormPage";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import Paragraph from "@/src/components/ui/Paragraph";
import useForm from "@/src/hooks/forms/useForm";
import { savePrefs, useSavedStore } from "@/src/store/savedStore";
import { FIELDS, formReader } from "@/src/utils/monitors/fields";
import { DEFAULT_PREFS } from "@/src/utils/storage/formats";

const readWakeSettings = formReader({
  wolBroadcast: FIELDS.optionalAddress(DEFAULT_PREFS.wolBroadcast),
  wolPort: FIELDS.port(DEFAULT_PREFS.wolPort),
});

export default function WakeSettingsScreen() {
  const { t } = useTranslation();
  const { wolBroadcast, wolPort } = useSavedStore((saved) => saved.prefs);
  const form = useForm({ wolBroadcast, wolPort: String(wolPort) }, (draft) => {
    const { values, errors } = readWakeSettings(draft);
    return errors ? { errors } : savePrefs(values);
  });
  const field = (name) => ({
    hint: t("settings.blankMeans", { value: DEFAULT_PREFS[name] }),
    ...form.field(name),
  });

  return (
    <FormPage form={form} title={t("settings.wake")}>
      <Paragraph>{t("settings.wakeHelp")}</Paragraph>
      <Card>
        <Field
          label={t("field.wakeAddress")}
          inputMode="decimal"
          {...field("wolBroadcast")}
        />
        <Field
          label={t("settings.wakePort")}
          inputMode="numeric"
          {...field("wolPort")}
        />
      </Card>
    </FormPage>
  );
}
