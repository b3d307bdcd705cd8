import { useState } from "react";
import { useTranslation } from "react-i18next";

import PresetLine from "@/src/components/features/presets/PresetLine";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import FormPage from "@/src/components/layout/FormPage";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import PillButton from "@/src/components/ui/PillButton";
import useForm from "@/src/hooks/forms/useForm";
import { deletePreset, savePreset } from "@/src/store/presetActions";
import { useSavedStore } from "@/src/store/savedStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { inputsToShow } from "@/src/utils/monitors/inputs";
import {
  PRESET_KEYS,
  presetFrom,
  startingValue,
  valuesFor,
  withValue,
} from "@/src/utils/monitors/presets";

/** Edits a preset, or with none makes one from the monitor's present state. */
export default function PresetForm({ monitor, preset }) {
  const { t } = useTranslation();
  const present = useSessionStore((session) => session.values);
  const isFirst = useSavedStore((saved) => saved.prefs.presets.length === 0);
  const form = useForm(
    () =>
      preset ??
      presetFrom(present, monitor, isFirst ? t("presets.firstName") : ""),
    savePreset,
  );
  const [deleting, setDeleting] = useState(false);
  const values = valuesFor(form.draft, monitor);

  return (
    <FormPage form={form} title={t(preset ? "presets.edit" : "presets.add")}>
      <Card>
        <Field
          label={t("field.name")}
          hint={t("presets.nameHint")}
          {...form.field("name")}
        />
      </Card>
      <Card ruled caption={t("presets.keep")}>
        {PRESET_KEYS.map((key) => (
          <PresetLine
            key={key}
            name={key}
            monitor={monitor}
            options={
              key === "input" ? inputsToShow(monitor, values.input) : undefined
            }
            kept={key in values}
            value={values[key] ?? startingValue(key, present)}
            onChange={(value) =>
              form.change(withValue(form.draft, key, value, monitor))
            }
          />
        ))}
      </Card>
      {preset && (
        <PillButton
          text={t("common.delete")}
          icon="trash-can-outline"
          look="faint"
          onPress={() => setDeleting(true)}
        />
      )}
      {deleting && (
        <ConfirmSheet
          title={t("common.deleteQuestion", { name: preset.name })}
          confirmText={t("common.delete")}
          danger
          onConfirm={() => form.finish(() => deletePreset(preset.id))}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormPage>
  );
}
