import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PARAMS } from "@/constants/params";
import ParamControl from "@/src/components/features/params/ParamControl";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import FormPage from "@/src/components/layout/FormPage";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import PillButton from "@/src/components/ui/PillButton";
import useForm from "@/src/hooks/forms/useForm";
import { deletePreset, savePreset } from "@/src/store/presetActions";
import { useSavedStore } from "@/src/store/savedStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { inputsToShow } from "@/src/utils/monitors/inputs";
import {
  inputFor,
  PRESET_KEYS,
  presetFrom,
  startingValue,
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

  const { values } = form.draft;
  const kept = PRESET_KEYS.filter((key) => key in values);
  const keep = (key, value) =>
    form.change(withValue(form.draft, key, value, monitor));

  return (
    <FormPage form={form} title={t(preset ? "presets.edit" : "presets.add")}>
      <Card>
        <Field
          label={t("field.name")}
          hint={t("presets.nameHint")}
          {...form.field("name")}
        />
      </Card>
      <Card caption={t("presets.keep")}>
        <ButtonRow>
          {PRESET_KEYS.map((key) => (
            <PillButton
              key={key}
              compact
              role="checkbox"
              text={t(PARAMS[key].label)}
              icon={
                key in values ? "checkbox-marked" : "checkbox-blank-outline"
              }
              checked={key in values}
              onPress={() =>
                keep(key, key in values ? null : startingValue(key, present))
              }
            />
          ))}
        </ButtonRow>
      </Card>
      {kept.length > 0 && (
        <Card caption={t("presets.values")} ruled>
          {kept.map((key) => (
            <ParamControl
              key={key}
              name={key}
              monitor={monitor}
              options={
                key === "input"
                  ? inputsToShow(monitor, values.input)
                  : undefined
              }
              value={
                key === "input" ? inputFor(form.draft, monitor) : values[key]
              }
              onChange={(value) => keep(key, value)}
            />
          ))}
        </Card>
      )}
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
