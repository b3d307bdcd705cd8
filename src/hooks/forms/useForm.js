import { useState } from "react";

import { nextFrame } from "@/src/utils/async/waits";

/** A draft and its errors. `store(draft)` resolves to `{ errors }` by field if it saved nothing. */
export default function useForm(initialDraft, store) {
  const [initial] = useState(initialDraft);
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState({});
  // A new object for each refusal, so that its first wrong field takes the focus each time.
  const [blame, setBlame] = useState(null);
  const [stage, setStage] = useState("editing");
  const [outcome, setOutcome] = useState(null);

  function change(changes) {
    setDraft((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(
        Object.entries(current).filter(([name]) => !(name in changes)),
      ),
    );
  }

  function showErrors(found) {
    setErrors(found);
    setBlame({ name: Object.keys(found)[0] });
  }

  /** Ends the form with `work`, which resolves as `store` does. */
  async function finish(work) {
    if (stage !== "editing") return;
    setStage("saving");
    await nextFrame();
    const result = await work();
    setOutcome(result);
    setStage(result.errors ? "editing" : "saved");
    if (result.errors) showErrors(result.errors);
  }
  const submit = () => finish(() => store(draft));

  return {
    draft,
    errors,
    outcome,
    saving: stage === "saving",
    saved: stage === "saved",
    unsaved:
      stage === "editing" &&
      Object.keys(draft).some((name) => draft[name] !== initial[name]),
    change,
    showErrors,
    submit,
    finish,
    field: (name) => ({
      value: draft[name],
      error: errors[name],
      focusOn: blame?.name === name ? blame : null,
      onChangeText: (text) => change({ [name]: text }),
      onSubmitEditing: submit,
    }),
  };
}
