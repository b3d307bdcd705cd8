import { useTranslation } from "react-i18next";

const SAMPLE_LENGTH = 40;

const shorten = (text) =>
  text.length > SAMPLE_LENGTH ? `${text.slice(0, SAMPLE_LENGTH)}…` : text;

/**
 * Words for a preview's choices, whose subject is the "encoding", the "sheet" or a field:
 * `titleOf(subject)`, and `describe(subject, value)` for an option's `{ title, detail }`.
 */
export default function useChoiceWording({ sheets, columns }) {
  const { t } = useTranslation();
  const titleOf = (subject) =>
    t([`importing.subject.${subject}`, `field.${subject}`]);

  function describe(subject, value) {
    if (subject === "encoding")
      return { title: t(`importing.encodings.${value}`) };
    if (subject === "sheet") {
      const { name, size } = sheets[value];
      return { title: name, detail: t("importing.rows", { count: size }) };
    }
    const column = columns.find(({ index }) => index === value);
    if (!column) return { title: t("importing.noColumn") };
    return {
      title: shorten(
        column.heading || t("importing.column", { number: value + 1 }),
      ),
      detail: shorten(column.values[0]),
    };
  }
  return { titleOf, describe };
}
