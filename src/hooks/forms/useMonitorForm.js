import { useState } from "react";

import useForm from "@/src/hooks/forms/useForm";
import { saveMonitor } from "@/src/store/monitorActions";
import { draftOf } from "@/src/utils/monitors/draft";
import { parseAddress } from "@/src/utils/network/address";

const hostOf = (draft) => parseAddress(draft.host.split(":")[0]);

/** A MAC that a monitor told counts only while the address is the one that it was learnt at. */
function withoutStaleMac(draft) {
  const macLearnt = Boolean(draft.learntAt) && draft.learntAt === hostOf(draft);
  return {
    ...draft,
    macLearnt,
    mac: draft.learntAt && !macLearnt ? "" : draft.mac,
  };
}

/** The editor's form, for a saved monitor or for the values that a new one starts with. */
export default function useMonitorForm(monitor = {}) {
  const [original] = useState(monitor);
  const form = useForm(
    () => ({
      ...draftOf(monitor),
      learntAt: null,
    }),
    (draft) => saveMonitor(withoutStaleMac(draft), original),
  );
  const draft = withoutStaleMac(form.draft);
  return {
    ...form,
    draft,
    host: hostOf(draft),
    macField: {
      ...form.field("mac"),
      value: draft.mac,
      onChangeText: (mac) => form.change({ mac, learntAt: null }),
    },
  };
}
