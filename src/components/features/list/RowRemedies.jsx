import { useState } from "react";
import { View } from "react-native";

import FixAddressesSheet from "@/src/components/features/identity/FixAddressesSheet";
import CardRow from "@/src/components/ui/CardRow";
import useConcerns from "@/src/hooks/list/useConcerns";
import themedStyles from "@/src/hooks/theme/themedStyles";

/** The way to mend each of a monitor's concerns, under its row. */
export default function RowRemedies({ monitor }) {
  const styles = useStyles();
  const [otherMac, setOtherMac] = useState(null);
  const concerns = useConcerns(monitor, { onFix: setOtherMac });
  return (
    <>
      {concerns.map(({ reason, remedy }) => (
        <View key={reason} style={styles.remedy}>
          <CardRow {...remedy} />
        </View>
      ))}
      {otherMac && (
        <FixAddressesSheet
          otherMac={otherMac}
          onClose={() => setOtherMac(null)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  remedy: {
    marginHorizontal: 14,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));
