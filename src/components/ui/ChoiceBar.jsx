import { View } from "react-native";

import ButtonRow from "@/src/components/ui/ButtonRow";
import PillButton from "@/src/components/ui/PillButton";

/** A few `{ value, text, icon }` choices side by side. */
export default function ChoiceBar({ label, choices, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ButtonRow>
        {choices.map((choice) => (
          <PillButton
            key={choice.value}
            role="radio"
            text={choice.text}
            icon={choice.icon}
            checked={choice.value === value}
            compact
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
