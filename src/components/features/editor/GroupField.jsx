import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import ButtonRow from "@/src/components/ui/ButtonRow";
import Field from "@/src/components/ui/Field";
import PillButton from "@/src/components/ui/PillButton";
import { useSavedStore } from "@/src/store/savedStore";
import { nameKey } from "@/src/utils/monitors/fields";
import { groupsOf } from "@/src/utils/monitors/listing";

const SUGGESTIONS = 6;

/** A group's name, with the existing groups that match it one tap away. */
export default function GroupField(field) {
  const { t } = useTranslation();
  const monitors = useSavedStore((saved) => saved.monitors);
  const groups = useMemo(() => groupsOf(monitors), [monitors]);
  const matches = groups
    .filter(
      (group) =>
        group !== field.value && nameKey(group).includes(nameKey(field.value)),
    )
    .slice(0, SUGGESTIONS);

  return (
    <>
      <Field label={t("field.group")} hint={t("editor.groupHint")} {...field} />
      {matches.length > 0 && (
        <ButtonRow>
          {matches.map((group) => (
            <PillButton
              key={group}
              compact
              icon="folder-outline"
              text={group}
              onPress={() => field.onChangeText(group)}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
