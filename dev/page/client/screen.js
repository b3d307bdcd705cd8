import { element } from "./element.js";
import { INPUTS, optionLabel } from "./labels.js";

const BARS = 6;

/** The drawing of a panel. Its chart keeps moving, so that Freeze can be seen. */
export function screen() {
  const source = element("strong", {});
  const bars = Array.from({ length: BARS }, (_, index) =>
    element("i", { style: `--index: ${index}` }),
  );
  const picture = element(
    "div",
    { className: "picture" },
    source,
    element("div", { className: "chart" }, ...bars),
  );
  const badges = element("div", { className: "badges" });
  const message = element("p", { className: "message" });
  const volume = element("p", { className: "volume" });
  const dark = element("p", { className: "dark" });
  const node = element(
    "div",
    { className: "screen" },
    picture,
    badges,
    message,
    volume,
    dark,
  );

  function show(panel) {
    const { values } = panel;
    const lit = panel.power === "on";
    const notes = [
      values.freeze && "Frozen",
      panel.faults.overheating && "Overheating",
      panel.key && `Key: ${optionLabel(panel.key)}`,
    ].filter(Boolean);

    node.classList.toggle("frozen", values.freeze);
    node.style.setProperty(
      "--hue",
      175 + 47 * panel.inputs.indexOf(values.input),
    );
    node.style.setProperty("--volume", `${values.mute ? 0 : values.volume}%`);
    picture.style.filter = [
      `brightness(${0.4 + (values.brightness + values.backlight) / 200})`,
      `contrast(${0.6 + values.contrast / 125})`,
      `saturate(${values.color / 50})`,
    ].join(" ");
    source.textContent = INPUTS[values.input];
    volume.textContent = values.mute ? "Muted" : `Volume ${values.volume}`;
    message.textContent = panel.message;
    dark.textContent = panel.booting
      ? "Starting…"
      : panel.power === "sleep"
        ? "Blank"
        : "Off";
    badges.replaceChildren(...notes.map((note) => element("span", {}, note)));
    for (const part of [picture, badges, volume]) part.hidden = !lit;
    message.hidden = !lit || !panel.message;
    dark.hidden = lit;
  }

  return { node, show };
}
