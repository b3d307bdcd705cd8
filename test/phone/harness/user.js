import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { activity } from "../../native/doubles/activity";
import { auditText } from "./audit";
import { eventually, tick } from "./clock";

/** The native views of one type, whether or not their screen is in front. */
const viewsOf = (type, root = screen.UNSAFE_root) =>
  root.findAll((node) => node.type === type);

export const topSheet = () => viewsOf("Modal").at(-1);

/** Queries for what is in reach: a sheet is a window of its own, over all else. */
export const inReach = () => within(topSheet() ?? screen.UNSAFE_root);

// Not the `getBy` queries, which print the whole tree on each miss.
const find = (what, query) =>
  eventually(() => {
    const [view] = query(inReach());
    if (!view) throw new Error(`${what} is not on the screen`);
    return view;
  });

export const see = (text) => find(text, (view) => view.queryAllByText(text));

export const control = (role, name, state) =>
  find(`The ${role} ${name}`, (view) =>
    view.queryAllByRole(role, { name, ...state }),
  );

export const heading = (name) =>
  find(`The heading ${name}`, (view) =>
    view.queryAllByText(name).filter(({ props }) => props.role === "heading"),
  );

/** Something that Android does, and what follows at once. */
export async function happen(event, tickMs) {
  await act(async () => event());
  await tick(tickMs);
  [screen.toJSON()].flat().forEach((tree) => auditText(tree));
}

export async function tap(name, role = "button") {
  const target = await control(role, name, { disabled: false });
  await happen(() => fireEvent.press(target));
}

const labelled = (type, label) =>
  find(label, (view) =>
    view
      .queryAllByLabelText(label)
      .filter((node) => node.type === type && !node.props.disabled),
  );

export const field = (label) => labelled("TextInput", label);
export const slider = (label) => labelled("RNCSlider", label);

export async function type(label, text) {
  const input = await field(label);
  await happen(() => fireEvent.changeText(input, text));
}

async function seekBar(label, event, value) {
  const { props } = await slider(label);
  await happen(() => props[event]({ nativeEvent: { value } }));
}

export async function drag(label, ...values) {
  const { value = 0 } = (await slider(label)).props;
  await seekBar(label, "onRNCSliderSlidingStart", value);
  for (const each of values) await seekBar(label, "onChange", each);
  await seekBar(label, "onRNCSliderSlidingComplete", values.at(-1));
}

/** TalkBack's swipe on a slider: a change with no start and no end. */
export const adjust = (label, value) => seekBar(label, "onChange", value);

/** Android gives Back to the top window. */
export const pressBack = () =>
  happen(topSheet()?.props.onRequestClose ?? activity.back);
