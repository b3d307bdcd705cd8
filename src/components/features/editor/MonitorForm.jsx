import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import ConnectionTest from "@/src/components/features/editor/ConnectionTest";
import OptionalFields from "@/src/components/features/editor/OptionalFields";
import SubnetBanner from "@/src/components/features/editor/SubnetBanner";
import DeleteSheet from "@/src/components/features/list/DeleteSheet";
import FormPage from "@/src/components/layout/FormPage";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import PillButton from "@/src/components/ui/PillButton";
import useMonitorForm from "@/src/hooks/forms/useMonitorForm";
import { deleteMonitors } from "@/src/store/monitorActions";
import { parseAddress } from "@/src/utils/network/address";

/** Edits a saved monitor, or adds one. `focus` names the field to start in. */
export default function MonitorForm({ monitor, focus }) {
  const { t } = useTranslation();
  const form = useMonitorForm(monitor);
  const [deleting, setDeleting] = useState(false);
  const page = useRef(null);
  const { host, draft } = form;
  const isSaved = Boolean(monitor?.id);

  return (
    <FormPage
      ref={page}
      form={form}
      title={t(isSaved ? "editor.edit" : "editor.add")}
    >
      <Card>
        <Field
          label={t("field.name")}
          placeholder={t("editor.nameExample")}
          autoCapitalize="words"
          autoFocus={focus === "name"}
          {...form.field("name")}
        />
        <Field
          label={t("field.host")}
          hint={t("editor.hostHint")}
          inputMode="decimal"
          autoFocus={focus === "host"}
          {...form.field("host")}
        />
        <Field
          label={t("field.port")}
          inputMode="numeric"
          {...form.field("port")}
        />
        <Field
          label={t("field.mac")}
          hint={t("editor.macHint")}
          autoCapitalize="characters"
          autoFocus={focus === "mac"}
          {...form.macField}
        />
      </Card>
      <OptionalFields form={form} />
      {host && (
        <SubnetBanner
          monitor={{ host, wakeAddress: parseAddress(draft.wakeAddress) }}
        />
      )}
      <ConnectionTest
        key={host}
        form={form}
        onNews={(y) => page.current?.scrollTo({ y, animated: false })}
      />
      {isSaved && (
        <PillButton
          text={t("common.delete")}
          icon="trash-can-outline"
          look="faint"
          onPress={() => setDeleting(true)}
        />
      )}
      {deleting && (
        <DeleteSheet
          monitors={[monitor]}
          onConfirm={() => form.finish(() => deleteMonitors([monitor.id]))}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormPage>
  );
}
