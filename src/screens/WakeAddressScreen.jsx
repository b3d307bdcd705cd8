import { useTranslation } from "react-i18next";

import Targets from "@/src/components/features/selection/Targets";
import FormPage from "@/src/components/layout/FormPage";
import Banner from "@/src/components/ui/Banner";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import PillButton from "@/src/components/ui/PillButton";
import useForm from "@/src/hooks/forms/useForm";
import useListWording from "@/src/hooks/list/useListWording";
import useSelectedMonitors from "@/src/hooks/list/useSelectedMonitors";
import { stopSelecting } from "@/src/store/listStore";
import { reviseMonitors } from "@/src/store/monitorActions";
import { tell } from "@/src/store/noticeStore";
import { FIELDS, formReader } from "@/src/utils/monitors/fields";
import { wakeAddressReaches } from "@/src/utils/network/address";

const readWakeAddress = formReader({
  wakeAddress: FIELDS.optionalAddress(null),
});

async function setWakeAddress(monitors, wakeAddress) {
  const ids = monitors.map(({ id }) => id);
  return { count: ids.length, ...(await reviseMonitors(ids, { wakeAddress })) };
}

/** Gives one wake address to those of the selected monitors that it can reach, or clears theirs. */
export default function WakeAddressScreen({ navigation }) {
  const { t } = useTranslation();
  const { targets } = useListWording();
  const monitors = useSelectedMonitors();

  function reachedBy(draft) {
    const wakeAddress = readWakeAddress(draft).values?.wakeAddress;
    return wakeAddress
      ? monitors.filter(({ host }) => wakeAddressReaches(wakeAddress, host))
      : monitors;
  }

  const form = useForm({ wakeAddress: "" }, (draft) => {
    const { values, errors } = readWakeAddress(draft);
    return values?.wakeAddress
      ? setWakeAddress(reachedBy(draft), values.wakeAddress)
      : { errors: errors ?? { wakeAddress: "address" } };
  });
  const reached = new Set(reachedBy(form.draft));
  const missed = monitors.filter((monitor) => !reached.has(monitor));

  function leave() {
    tell("wakeAddress.done", { count: form.outcome.count });
    stopSelecting();
    navigation.goBack();
  }

  return (
    <FormPage
      form={form}
      title={t("wakeAddress.title")}
      submitText={t("wakeAddress.set", { count: reached.size })}
      disabled={reached.size === 0}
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
      {missed.length > 0 && (
        <Banner
          tone="busy"
          title={t("wakeAddress.missed", { count: missed.length })}
          message={t("wakeAddress.leftOut", { names: targets(missed) })}
        />
      )}
      {reached.size > 0 && <Targets monitors={[...reached]} />}
      {monitors.some(({ wakeAddress }) => wakeAddress) && (
        <PillButton
          text={t("wakeAddress.clear", { count: monitors.length })}
          look="faint"
          onPress={() => form.finish(() => setWakeAddress(monitors, null))}
        />
      )}
    </FormPage>
  );
}
