import { element } from "./element.js";
import { POWER } from "./labels.js";
import { screen } from "./screen.js";
import { faultSwitches, panelButtons, traffic } from "./switches.js";

/** One panel's card. It is built once and updated in place, so that focus and drags survive. */
export function card(panel, faultGroups, act) {
  const { name, group, host, port, mac, link } = panel;
  const status = element("span", { className: "status" });
  const drawing = screen();
  const folds = [
    panelButtons(panel, act),
    faultSwitches(faultGroups, act),
    traffic(),
  ];

  const node = element(
    "section",
    { className: "card", ariaLabel: name },
    element(
      "div",
      { className: "row" },
      element(
        "div",
        {},
        element("h2", {}, name),
        element("p", {}, group ?? ""),
      ),
      status,
    ),
    drawing.node,
    element(
      "div",
      { className: "row" },
      element(
        "div",
        {},
        element("b", {}, `${host}:${port}`),
        element("p", {}, mac),
      ),
      element(
        "a",
        { className: "pill", href: link, target: "boardwand" },
        "Open in the app",
      ),
    ),
    element("div", {}, ...folds.map((fold) => fold.node)),
  );

  function show(latest) {
    node.dataset.power = latest.booting ? "booting" : latest.power;
    status.textContent = latest.booting ? "Starting" : POWER[latest.power];
    for (const part of [drawing, ...folds]) part.show(latest);
  }

  return { node, show };
}
