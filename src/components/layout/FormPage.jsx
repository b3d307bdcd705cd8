import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import HeaderBar from "@/src/components/layout/HeaderBar";
import LeaveGuard from "@/src/components/layout/LeaveGuard";
import Page from "@/src/components/layout/Page";
import PillButton from "@/src/components/ui/PillButton";

/** The screen around a `useForm`. Once that is saved it goes back, or calls `onSaved`. */
export default function FormPage({
  ref,
  form,
  title,
  subtitle,
  submitText,
  disabled,
  onSaved,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = useEffectEvent(() => (onSaved ?? navigation.goBack)());

  // In an effect, so that the guard has stood down first.
  useEffect(() => {
    if (form.saved) leave();
  }, [form.saved]);

  return (
    <Page
      ref={ref}
      header={<HeaderBar title={title} subtitle={subtitle} />}
      footer={
        <PillButton
          text={submitText ?? t("common.save")}
          look="filled"
          icon={form.saving ? "timer-sand" : undefined}
          disabled={disabled}
          onPress={form.submit}
        />
      }
    >
      {children}
      <LeaveGuard active={form.unsaved} />
    </Page>
  );
}
