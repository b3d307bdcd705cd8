import { useTranslation } from "react-i18next";

import GroupField from "@/src/components/features/editor/GroupField";
import Targets from "@/src/components/features/selection/Targets";
import FormPage from "@/src/components/layout/FormPage";
import Card from "@/src/components/ui/Card";
import PillButton from "@/src/components/ui/PillButton";
import useForm from "@/src/hooks/forms/useForm";
import useSelectedMonitors from "@/src/hooks/list/useSelectedMonitors";
import { stopSelecting } from "@/src/store/listStore";
import { reviseMonitors } from "@/src/store/monitorActions";
import { FIELDS, formReader } from "@/src/utils/monitors/fields";

const readGroup = formReader({ group: FIELDS.name });

export default function MoveScreen({ navigation }) {
  const { t } = useTranslation();
  const monitors = useSelectedMonitors();
  const ids = monitors.map(({ id }) => id);
  const count = ids.length;
  const form = useForm({ group: "" }, (draft) => {
    const { values, errors } = readGroup(draft);
    return errors ? { errors } : reviseMonitors(ids, values);
  });
  const leave = () => {
    stopSelecting();
    navigation.goBack();
  };

  return (
    <FormPage
      form={form}
      title={t("selection.move")}
      submitText={t("selection.moveCount", { count })}
      disabled={count === 0}
      onSaved={leave}
    >
      <Card>
        <GroupField {...form.field("group")} />
      </Card>
      <Targets monitors={monitors} />
      {monitors.some(({ group }) => group) && (
        <PillButton
          text={t("selection.ungroupCount", { count })}
          icon="folder-off-outline"
          look="faint"
          onPress={() =>
            form.finish(() => reviseMonitors(ids, { group: null }))
          }
        />
      )}
    </FormPage>
  );
}
