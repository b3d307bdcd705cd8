import { element } from "./element.js";
import { field } from "./field.js";
import { INPUTS, POWER, counted, optionLabel } from "./labels.js";

function fold(title, ...children) {
  const note = element("span", { className: "note" });
  return {
    note,
    node: element(
      "details",
      {},
      element("summary", {}, title, note),
      ...children,
    ),
  };
}

/** What someone standing at the panel can do. */
export function panelButtons({ inputs }, act) {
  const fields = Object.entries({
    power: { label: "Power", kind: "choice", options: Object.entries(POWER) },
    input: {
      label: "Input",
      kind: "choice",
      options: inputs.map((key) => [key, INPUTS[key]]),
    },
    volume: { label: "Volume", kind: "level" },
    brightness: { label: "Brightness", kind: "level" },
    contrast: { label: "Contrast", kind: "level" },
    mute: { label: "Mute", kind: "flag" },
    freeze: { label: "Freeze", kind: "flag" },
  }).map(([key, spec]) => ({
    key,
    ...field(spec, (value) => act("change", { [key]: value })),
  }));

  return {
    node: fold("Panel buttons", ...fields.map(({ node }) => node)).node,
    show({ power, values }) {
      for (const { key, show } of fields) show({ power, ...values }[key]);
    },
  };
}

export function faultSwitches(faultGroups, act) {
  const button = (text, action) =>
    element("button", { className: "pill", onclick: () => act(action) }, text);
  const delay = field({ label: "Reply delay (ms)", kind: "amount" }, (value) =>
    act("replyMs", value),
  );
  const groups = Object.entries(faultGroups).map(([title, faults]) => ({
    title,
    fields: Object.entries(faults).map(([key, fault]) => {
      const options = fault.options?.map((option) => [
        option,
        optionLabel(option),
      ]);
      return {
        key,
        normal: fault.normal,
        ...field({ ...fault, options }, (value) =>
          act("faults", { [key]: value }),
        ),
      };
    }),
  }));
  const all = groups.flatMap(({ fields }) => fields);
  const { node, note } = fold(
    "Faults",
    element(
      "div",
      { className: "actions" },
      button("Clear faults", "clearFaults"),
      button("Drop connections", "drop"),
    ),
    delay.node,
    ...groups.flatMap(({ title, fields }) => [
      element("h3", {}, title),
      ...fields.map((each) => each.node),
    ]),
  );

  function show({ faults, replyMs }) {
    const active = all.filter(
      ({ key, normal }) => String(faults[key]) !== String(normal),
    );
    note.textContent = active.length ? `${active.length} on` : "None";
    note.classList.toggle("warning", active.length > 0);
    delay.show(replyMs);
    for (const each of all) each.show(faults[each.key]);
  }

  return { node, show };
}

export function traffic() {
  const log = element("pre", {});
  const { node, note } = fold("Traffic", log);

  function show(panel) {
    const rows = panel.log.map(
      ({ line, reply }) => `${line.padEnd(12)} ${reply ?? "(no reply)"}`,
    );
    note.textContent = `${counted(panel.clients, "client")} · ${counted(panel.magicPackets, "magic packet")}`;
    log.textContent = rows.join("\n") || "No commands yet.";
  }

  return { node, show };
}
