import { useTranslation } from "react-i18next";

import { UNKNOWN } from "@/constants/marks";
import FormPage from "@/src/components/layout/FormPage";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import Words from "@/src/components/ui/Words";
import useForm from "@/src/hooks/forms/useForm";
import useSelectedMonitors from "@/src/hooks/list/useSelectedMonitors";
import {
  SCREEN_TEXT_LIMIT,
  toScreenText,
} from "@/src/monitor/protocol/screenText";
import { runOnGroup } from "@/src/store/groupStore";
import { stopSelecting } from "@/src/store/listStore";

/** A message for the selected monitors' screens. Its button, with the count, is the one question. */
export default function MessageScreen({ navigation }) {
  const { t } = useTranslation();
  const ids = useSelectedMonitors().map(({ id }) => id);
  const form = useForm({ message: "" }, ({ message }) => {
    const text = toScreenText(message);
    if (!text) return { errors: { message: "messageMissing" } };
    runOnGroup({ type: "message", text, subject: text }, ids);
    stopSelecting();
    return {};
  });

  return (
    <FormPage
      form={form}
      title={t("action.message.name")}
      submitText={t("message.send", { count: ids.length })}
      disabled={ids.length === 0}
      onSaved={() => navigation.popTo("Results")}
    >
      <Card>
        <Field
          label={t("message.label")}
          hint={t("message.hint", { limit: SCREEN_TEXT_LIMIT })}
          autoFocus
          {...form.field("message")}
          onSubmitEditing={undefined}
        />
      </Card>
      <Card caption={t("message.preview")}>
        <Words size="heading" weight="bold" centred>
          {toScreenText(form.draft.message) || UNKNOWN}
        </Words>
      </Card>
    </FormPage>
  );
}
