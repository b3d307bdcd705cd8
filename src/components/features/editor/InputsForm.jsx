import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { INPUTS } from "@/constants/inputs";
import FormPage from "@/src/components/layout/FormPage";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import Mark from "@/src/components/ui/Mark";
import Paragraph from "@/src/components/ui/Paragraph";
import Tappable from "@/src/components/ui/Tappable";
import useForm from "@/src/hooks/forms/useForm";
import { saveInputs } from "@/src/store/presetActions";
import {
  inputsDraftOf,
  readInputsDraft,
  shownField,
} from "@/src/utils/monitors/inputs";

/** Renames a monitor's inputs, and chooses which of them Control shows. */
export default function InputsForm({ monitor }) {
  const { t } = useTranslation();
  const labelOf = (input) => t(`option.input.${input}`);
  const form = useForm(
    () => inputsDraftOf(monitor),
    (draft) => {
      const { inputs, errors } = readInputsDraft(draft, labelOf);
      return errors ? { errors } : saveInputs(monitor.id, inputs);
    },
  );

  function row({ value }) {
    const input = labelOf(value);
    const shown = form.draft[shownField(value)];
    return (
      <View key={value} style={styles.row}>
        <Field
          label={input}
          placeholder={input}
          style={styles.name}
          {...form.field(value)}
        />
        <Tappable
          role="switch"
          label={t("inputs.show", { input })}
          checked={shown}
          style={styles.toggle}
          onPress={() => form.change({ [shownField(value)]: !shown })}
        >
          <Mark kind="switch" checked={shown} />
        </Tappable>
      </View>
    );
  }

  return (
    <FormPage form={form} title={t("inputs.title")} subtitle={monitor.name}>
      <Paragraph>{t("inputs.help")}</Paragraph>
      <Card>{INPUTS.filter(({ standard }) => standard).map(row)}</Card>
      <Card caption={t("inputs.otherModels")}>
        {INPUTS.filter(({ standard }) => !standard).map(row)}
      </Card>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end" },
  name: { flex: 1 },
  toggle: {
    height: 50,
    paddingLeft: 12,
    paddingRight: 4,
    justifyContent: "center",
  },
});
