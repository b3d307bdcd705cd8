import { useState } from "react";
import { useTranslation } from "react-i18next";

import { keysWhere, PARAMS } from "@/constants/params";
import ValueSheet from "@/src/components/features/selection/ValueSheet";
import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";

// What a technician changes most comes first. Power has its own buttons, which wake a monitor too.
const SECTIONS = [
  ...["system", "picture", "sound"].map((section) => [
    `advanced.${section}`,
    keysWhere((spec) => spec.section === section),
  ]),
  [
    "selection.everyday",
    keysWhere(({ key, section }) => !section && key !== "power"),
  ],
];

/** Picks a setting, and then its value. */
export default function SettingSheet(props) {
  const { t } = useTranslation();
  const [name, setName] = useState(null);
  if (name) return <ValueSheet name={name} {...props} />;
  return (
    <Sheet title={t("action.set.name")} onClose={props.onClose}>
      {SECTIONS.map(([caption, keys]) => (
        <Card key={caption} ruled caption={t(caption)}>
          {keys.map((key) => (
            <CardRow
              key={key}
              title={t(PARAMS[key].label)}
              onPress={() => setName(key)}
            />
          ))}
        </Card>
      ))}
    </Sheet>
  );
}
