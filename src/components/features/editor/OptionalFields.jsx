import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import GroupField from "@/src/components/features/editor/GroupField";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Field from "@/src/components/ui/Field";
import Glyph from "@/src/components/ui/Glyph";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";

const NAMES = ["group", "note", "deviceId", "wakeAddress"];

/** The fields that most monitors don't need, folded away unless one has the `focus` or an error, or there is a note to read. */
export default function OptionalFields({ form, focus }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(
    NAMES.includes(focus) || Boolean(form.draft.note),
  );
  if (!open && NAMES.some((name) => form.errors[name])) setOpen(true);

  return (
    <Card>
      <Tappable
        label={t("editor.optional")}
        aria-expanded={open}
        style={styles.fold}
        onPress={() => setOpen(!open)}
      >
        <View style={styles.text}>
          <Words weight="strong">{t("editor.optional")}</Words>
          <Words size="small" weight="regular" tone="muted">
            {t("editor.optionalHelp")}
          </Words>
        </View>
        <Glyph
          name={open ? "chevron-up" : "chevron-down"}
          size={24}
          tone="muted"
        />
      </Tappable>
      {open && (
        <>
          <GroupField {...form.field("group")} />
          <Field
            label={t("field.note")}
            hint={t("editor.noteHint")}
            {...form.field("note")}
          />
          <Field
            label={t("field.deviceId")}
            hint={t("editor.deviceIdHint")}
            inputMode="numeric"
            {...form.field("deviceId")}
          />
          <Field
            label={t("field.wakeAddress")}
            hint={t("editor.wakeHint")}
            inputMode="decimal"
            autoFocus={focus === "wakeAddress"}
            {...form.field("wakeAddress")}
          />
          <CardRow
            role="switch"
            title={t("editor.paced")}
            detail={t("editor.pacedHint")}
            checked={form.draft.paced}
            onPress={() => form.change({ paced: !form.draft.paced })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fold: {
    minHeight: 48,
    marginVertical: -4,
    paddingHorizontal: 10,
    flexDirection: "row",
    alignItems: "center",
  },
  text: { flex: 1 },
});
