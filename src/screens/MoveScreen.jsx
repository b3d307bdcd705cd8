import { useTranslation } from "react-i18next";

import GroupField from "@/src/components/features/editor/GroupField";
import FormPage from "@/src/components/layout/FormPage";
import Card from "@/src/components/ui/Card";
import useForm from "@/src/hooks/useForm";
import useSelectedMonitors from "@/src/hooks/useSelectedMonitors";
import { stopSelecting } from "@/src/store/listStore";
import { reviseMonitors } from "@/src/store/monitorActions";
import { FIELDS, formReader } from "@/src/utils/monitors/fields";

const readGroup = formReader({ group: FIELDS.label });

export default function MoveScreen({ navigation }) {
  const { t } = useTranslation();
  const ids = useSelectedMonitors().map(({ id }) => id);
  const form = useForm({ group: "" }, (draft) => {
    const { values, errors } = readGroup(draft);
    return errors ? { errors } : reviseMonitors(ids, values);
  });
  const leave = () => {
    stopSelecting();
    navigation.goBack();
  };
  const verb = form.draft.group.trim()
    ? "selection.moveCount"
    : "selection.ungroupCount";

  return (
    <FormPage
      form={form}
      title={t("selection.move")}
      submitText={t(verb, { count: ids.length })}
      disabled={ids.length === 0}
      onSaved={leave}
    >
      <Card>
        <GroupField {...form.field("group")} />
      </Card>
    </FormPage>
  );
}
