import { useTranslation } from "react-i18next";

import { UNKNOWN } from "@/constants/marks";
import Targets from "@/src/components/features/selection/Targets";
import FormPage from "@/src/components/layout/FormPage";
import Banner from "@/src/components/ui/Banner";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import Words from "@/src/components/ui/Words";
import useForm from "@/src/hooks/forms/useForm";
import useSelectedMonitors from "@/src/hooks/list/useSelectedMonitors";
import useStartRun from "@/src/hooks/list/useStartRun";
import {
  SCREEN_TEXT_LIMIT,
  spellForScreen,
} from "@/src/monitor/protocol/screenText";

/** A message for the selected monitors' screens. Its button, with the count, is the one question. */
export default function MessageScreen({ navigation }) {
  const { t } = useTranslation();
  const monitors = useSelectedMonitors();
  const start = useStartRun();
  const form = useForm({ message: "" }, ({ message }) =>
    spellForScreen(message).text
      ? {}
      : { errors: { message: "messageMissing" } },
  );
  const { text, dropped } = spellForScreen(form.draft.message);
  const excess = text.length - SCREEN_TEXT_LIMIT;

  function send() {
    navigation.goBack();
    start({ type: "message", text, subject: text });
  }

  return (
    <FormPage
      form={form}
      title={t("action.message.name")}
      submitText={t("message.send", { count: monitors.length })}
      disabled={monitors.length === 0 || excess > 0}
      onSaved={send}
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
      {excess > 0 && (
        <Banner message={t("message.tooLong", { count: excess })} />
      )}
      {dropped.length > 0 && (
        <Banner
          tone="busy"
          message={t("message.dropped", { characters: dropped.join(" ") })}
        />
      )}
      <Card caption={t("message.preview")}>
        <Words size="heading" weight="bold" centred>
          {text || UNKNOWN}
        </Words>
      </Card>
      <Targets monitors={monitors} />
    </FormPage>
  );
}
