import { getStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import HeaderBar from "@/src/components/layout/HeaderBar";
import Page from "@/src/components/layout/Page";
import Banner from "@/src/components/ui/Banner";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import Field from "@/src/components/ui/Field";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";
import { chooseFile } from "@/src/store/inventoryActions";

/** Where the text comes from. `onSource` gets a function that gives it. */
export default function ImportSource({
  text,
  problem,
  onChangeText,
  onSource,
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
          onPress={() => onSource(() => text)}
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
            onPress={() => onSource(chooseFile)}
          />
          <PillButton
            text={t("importing.paste")}
            icon="content-paste"
            onPress={() => onSource(getStringAsync)}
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
