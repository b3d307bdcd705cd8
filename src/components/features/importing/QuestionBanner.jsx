import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";
import useChoiceWording from "@/src/hooks/inventory/useChoiceWording";

const MOST_ANSWERS = 3;

/** Asks what the importer could not tell. The likely answers take one tap, and `onOther` has the rest. */
export default function QuestionBanner({ preview, onAnswer, onOther }) {
  const { t } = useTranslation();
  const { titleOf, describe } = useChoiceWording(preview);
  const { subject, likely } = preview.question;

  const answers = likely.slice(0, MOST_ANSWERS).map((value) => {
    const { title, detail } = describe(subject, value);
    return {
      text: detail ? `${title} · ${detail}` : title,
      onPress: () => onAnswer(subject, value),
    };
  });
  const wording = (part) =>
    t([`importing.${part}.${subject}`, `importing.${part}.column`], {
      field: titleOf(subject),
    });

  return (
    <Banner
      tone="busy"
      icon="help-circle-outline"
      title={wording("question")}
      message={wording("doubt")}
      actions={[
        ...answers,
        { text: t("importing.other"), onPress: () => onOther(subject) },
      ]}
    />
  );
}
