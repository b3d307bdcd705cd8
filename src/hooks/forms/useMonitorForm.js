import { useState } from "react";

import useForm from "@/src/hooks/forms/useForm";
import { saveMonitor } from "@/src/store/monitorActions";
import { usePhoneStore } from "@/src/store/phoneStore";
import { useSavedStore } from "@/src/store/savedStore";
import { draftOf, readAddress, readDraft } from "@/src/utils/monitors/draft";
import { haveSame, otherWithSame } from "@/src/utils/monitors/matching";
import { isSubnetBroadcast, parseMac } from "@/src/utils/network/address";

/** `told` is the panel that a test has just found. Its MAC counts only while its address is the one entered. */
function withToldMac({ told, ...draft }) {
  const counts = told && haveSame("address", told, readAddress(draft));
  return counts ? { ...draft, mac: told.mac } : draft;
}

function readForm(draft) {
  const { values, errors } = readDraft(draft);
  if (errors) return { errors };
  return isSubnetBroadcast(values.host, usePhoneStore.getState())
    ? { errors: { host: "notOneDevice" } }
    : { values: { ...values, paced: draft.paced } };
}

/**
 * The editor's form, for a saved monitor or for the values that a new one starts with.
 * `sharing` has the other monitor with the entered `address` or `mac`. An edit that brings
 * that about is not saved at once: the form is `asking` until `confirm` or `stopAsking`.
 */
export default function useMonitorForm(monitor = {}) {
  const [original] = useState(monitor);
  const [asking, setAsking] = useState(false);
  const monitors = useSavedStore((saved) => saved.monitors);
  const form = useForm(
    () => ({ ...draftOf(monitor), paced: Boolean(monitor.paced), told: null }),
    submit,
  );
  const draft = withToldMac(form.draft);
  const entered = {
    ...readAddress(draft),
    id: original.id,
    name: draft.name,
    mac: parseMac(draft.mac),
  };
  const otherWith = (trait) => otherWithSame(trait, entered, monitors);
  const isNewlyShared = (trait) =>
    otherWith(trait) && !haveSame(trait, entered, original);

  const store = () => saveMonitor(readForm(draft).values, original);

  function submit() {
    const { errors } = readForm(draft);
    if (errors) return { errors };
    // A name that is taken will be refused, so there is nothing to ask yet.
    if (otherWith("name") || !["address", "mac"].some(isNewlyShared))
      return store();
    setAsking(true);
    return { errors: {} };
  }

  return {
    ...form,
    draft,
    entered,
    sharing: { address: otherWith("address"), mac: otherWith("mac") },
    asking,
    confirm: () => form.finish(store),
    stopAsking: () => setAsking(false),
    // A test needs no name.
    readForTest: () => readForm({ ...draft, name: "test" }),
    macField: {
      ...form.field("mac"),
      value: draft.mac,
      onChangeText: (mac) => form.change({ mac, told: null }),
    },
  };
}
