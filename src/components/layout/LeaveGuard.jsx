import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/src/components/layout/ConfirmSheet";

const toFront = (key) => (state) =>
  CommonActions.reset({
    ...state,
    routes: [
      ...state.routes.filter((route) => route.key !== key),
      state.routes.find((route) => route.key === key),
    ],
  });

/**
 * While `active`, asks before the screen closes: about typed text, unless given another
 * `question`. With `onBack`, Back calls that and only other ways out ask.
 */
export default function LeaveGuard({ active, question, onBack, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const [leaving, setLeaving] = useState(null);
  if (leaving && !active) setLeaving(null);
  usePreventRemove(active, ({ data: { action } }) =>
    onBack && action.type === "GO_BACK" ? onBack() : setLeaving(action),
  );

  // From the list beside it, other screens may have been opened over this one.
  useEffect(() => {
    if (leaving && !navigation.isFocused()) navigation.dispatch(toFront(key));
  }, [leaving, navigation, key]);

  const leave = () => {
    onLeave?.();
    navigation.dispatch(leaving);
  };

  return (
    leaving && (
      <ConfirmSheet
        title={t("common.discardQuestion")}
        confirmText={t("common.discard")}
        cancelText={t("common.keepEditing")}
        {...question}
        danger
        onConfirm={leave}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
