import { useTranslation } from "react-i18next";

import Targets from "@/src/components/features/selection/Targets";
import FormPage from "@/src/components/layout/FormPage";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import PillButton from "@/src/components/ui/PillButton";
import useForm from "@/src/hooks/forms/useForm";
import useSelectedMonitors from "@/src/hooks/list/useSelectedMonitors";
import { stopSelecting } from "@/src/store/listStore";
import { reviseMonitors } from "@/src/store/monitorActions";
import { tell } from "@/src/store/noticeStore";
import { FIELDS, formReader } from "@/src/utils/monitors/fields";

const readWakeAddress = formReader({
  wakeAddress: FIELDS.optionalAddress(null),
});

/** Gives the selected monitors one wake address, or none. */
export default function WakeAddressScreen({ navigation }) {
  const { t } = useTranslation();
  const monitors = useSelectedMonitors();
  const ids = monitors.map(({ id }) => id);
  const count = ids.length;
  const form = useForm({ wakeAddress: "" }, (draft) => {
    const { values, errors } = readWakeAddress(draft);
    return values?.wakeAddress
      ? reviseMonitors(ids, values)
      : { errors: errors ?? { wakeAddress: "address" } };
  });

  function leave() {
    tell("wakeAddress.done", { count });
    stopSelecting();
    navigation.goBack();
  }

  return (
    <FormPage
      form={form}
      title={t("wakeAddress.title")}
      submitText={t("wakeAddress.set", { count })}
      disabled={count === 0}
      onSaved={leave}
    >
      <Card>
        <Field
          label={t("field.wakeAddress")}
          hint={t("wakeAddress.hint")}
          inputMode="decimal"
          autoFocus
          {...form.field("wakeAddress")}
        />
      </Card>
      <Targets monitors={monitors} />
      {monitors.some(({ wakeAddress }) => wakeAddress) && (
        <PillButton
          text={t("wakeAddress.clear", { count })}
          look="faint"
          onPress={() =>
            form.finish(() => reviseMonitors(ids, { wakeAddress: null }))
          }
        />
      )}
    </FormPage>
  );
}
