import { useTranslation } from "react-i18next";

import HeaderBar from "@/src/components/layout/HeaderBar";
import Page from "@/src/components/layout/Page";
import Banner from "@/src/components/ui/Banner";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";

/** The three ways in: a file, the clipboard and typed text. */
export default function ImportSource({
  text,
  problem,
  onChangeText,
  onChooseFile,
  onPaste,
  onPreview,
}) {
  const { t } = useTranslation();
  return (
    <Page
      header={<HeaderBar title={t("importing.title")} />}
      footer={
        <PillButton
          text={t("importing.preview")}
          look="filled"
          disabled={!text.trim()}
          onPress={onPreview}
        />
      }
    >
      {problem && (
        <Banner message={t(`importing.problem.${problem.code}`, problem)} />
      )}
      <Card>
        <Paragraph>{t("importing.help")}</Paragraph>
        <ButtonRow>
          <PillButton
            text={t("importing.chooseFile")}
            icon="file-delimited-outline"
            onPress={onChooseFile}
          />
          <PillButton
            text={t("importing.paste")}
            icon="content-paste"
            onPress={onPaste}
          />
        </ButtonRow>
      </Card>
      <Card>
        <Field
          label={t("importing.text")}
          hint={t("importing.textHint")}
          multiline
          autoCapitalize="none"
          value={text}
          onChangeText={onChangeText}
        />
      </Card>
    </Page>
  );
}
