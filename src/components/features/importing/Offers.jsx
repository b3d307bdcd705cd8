import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";

/** Says why some of the `found` rows wait for a tick and why saved names stay, each with one tap to go ahead. */
export default function Offers({ preview, found, onAnswer, onTick }) {
  const { t } = useTranslation();
  const {
    listed,
    isMixed,
    namesKept,
    answers: { takesNames },
  } = preview;
  // Once a search has narrowed the rows, "Tick only these" is the way to the new ones.
  const explainsNew = isMixed && found.length === listed.length;

  function offerTicks(kind) {
    const rows = found.filter((row) => row.kind === kind);
    const values = { count: rows.length };
    const tickThem = {
      text: t(`importing.accept.${kind}`, values),
      onPress: () => onTick({ on: rows }),
    };
    return (
      rows.length > 0 && (
        <Banner
          tone="accent"
          message={t(`importing.explain.${kind}`, values)}
          actions={[tickThem]}
        />
      )
    );
  }
  const switchNames = {
    text: t(takesNames ? "importing.names.keep" : "importing.names.take"),
    onPress: () => onAnswer("takesNames", !takesNames),
  };

  return (
    <>
      {offerTicks("moved")}
      {offerTicks("conflict")}
      {explainsNew && offerTicks("new")}
      {(takesNames || namesKept > 0) && (
        <Banner
          tone="accent"
          message={
            takesNames
              ? t("importing.names.taken")
              : t("importing.names.kept", { count: namesKept })
          }
          actions={[switchNames]}
        />
      )}
    </>
  );
}
