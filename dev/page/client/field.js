import { element } from "./element.js";

const KINDS = {
  flag: {
    create: () => element("input", { type: "checkbox", role: "switch" }),
    read: (input) => input.checked,
  },
  choice: {
    create: (options) =>
      element(
        "select",
        {},
        ...options.map(([value, text]) => element("option", { value }, text)),
      ),
    read: (input) => input.value,
  },
  level: {
    create: () => element("input", { type: "range", min: 0, max: 100 }),
    read: (input) => Number(input.value),
  },
  amount: {
    create: () => element("input", { type: "number", min: 0 }),
    read: (input) => Math.max(0, Number(input.value)),
  },
  opcodes: {
    create: () =>
      element("input", { type: "text", placeholder: "e.g. 81, 120" }),
    read: (input) =>
      input.value
        .split(",")
        .map((entry) => entry.trim())
        .filter(Boolean),
  },
};

/** A labelled control. `show` sets its value without calling `onChange`. */
export function field({ label, kind, options }, onChange) {
  const { create, read } = KINDS[kind];
  const input = create(options);
  // From the first keystroke or movement until the user lets go, the value is theirs.
  let editing = false;
  input.addEventListener("input", () => {
    editing = true;
    onChange(read(input));
  });
  for (const type of ["change", "blur"])
    input.addEventListener(type, () => (editing = false));

  return {
    node: element("label", { className: "field" }, label, input),
    show(value) {
      if (editing) return;
      if (kind === "flag") input.checked = value;
      else input.value = [value].flat().join(", ");
    },
  };
}
