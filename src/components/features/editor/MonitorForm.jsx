import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import ConnectionTest from "@/src/components/features/editor/ConnectionTest";
import OptionalFields from "@/src/components/features/editor/OptionalFields";
import SharedNote from "@/src/components/features/editor/SharedNote";
import SubnetBanner from "@/src/components/features/editor/SubnetBanner";
import DeleteSheet from "@/src/components/features/list/DeleteSheet";
import ScanButton from "@/src/components/features/scanning/ScanButton";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import FormPage from "@/src/components/layout/FormPage";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import PillButton from "@/src/components/ui/PillButton";
import useMonitorForm from "@/src/hooks/forms/useMonitorForm";
import { deleteMonitors } from "@/src/store/monitorActions";
import { parseAddress } from "@/src/utils/network/address";

/** Edits a saved monitor, or adds one. `focus` names the field to start in, and `onSaved(id)` replaces going back. */
export default function MonitorForm({ monitor, focus, onSaved }) {
  const { t } = useTranslation();
  const form = useMonitorForm(monitor);
  const [deleting, setDeleting] = useState(false);
  const page = useRef(null);
  const { draft, sharing } = form;
  const { host } = form.entered;
  const isSaved = Boolean(monitor?.id);

  return (
    <FormPage
      ref={page}
      form={form}
      title={t(isSaved ? "editor.edit" : "editor.add")}
      onSaved={onSaved && (() => onSaved(form.outcome.id))}
    >
      {!monitor && <ScanButton />}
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
        <SharedNote trait="address" other={sharing.address} />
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
        <SharedNote trait="mac" other={sharing.mac} />
      </Card>
      <OptionalFields form={form} focus={focus} />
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
      {form.asking && (
        <ConfirmSheet
          title={t("shared.question")}
          message={[
            ...Object.entries(sharing).flatMap(([trait, other]) =>
              other ? t(`shared.${trait}`, { other: other.name }) : [],
            ),
            t("shared.help"),
          ].join(" ")}
          confirmText={t("shared.confirm")}
          cancelText={t("common.keepEditing")}
          onConfirm={form.confirm}
          onClose={form.stopAsking}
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
