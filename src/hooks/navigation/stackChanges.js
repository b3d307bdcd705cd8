import { CommonActions } from "@react-navigation/native";

// Each export is for `navigation.dispatch`.

const withRoutes = (state, routes) =>
  CommonActions.reset({ ...state, routes, index: routes.length - 1 });

const routeNamed = (state, wanted) =>
  state.routes.find(({ name }) => name === wanted);

const controlOf = (state, id) => ({
  ...routeNamed(state, "Control"),
  name: "Control",
  params: { id },
});

/** A monitor in Control, with the list behind it. */
export const toControl = (id) => (state) =>
  withRoutes(state, [state.routes[0], controlOf(state, id)]);

/** A monitor in Control, from where Back returns to the run's results. */
export const toControlOverResults = (id) => (state) =>
  withRoutes(state, [
    state.routes[0],
    routeNamed(state, "Results"),
    controlOf(state, id),
  ]);

/** A monitor picked in the list: its details if another's are open beside the list, and else Control. */
export const toPickedRow = (id) => (state) =>
  state.routes.at(-1).name === "Details"
    ? withRoutes(state, [
        state.routes[0],
        controlOf(state, id),
        { name: "Details", params: { id } },
      ])
    : toControl(id)(state);

/** A screen on top, and only there. It closes no screen of another name, so no open draft can hold it back. */
export const toTop = (name, params) => (state) => {
  const open = routeNamed(state, name);
  return withRoutes(state, [
    ...state.routes.filter((route) => route !== open),
    open && open.params?.id === params?.id ? open : { name, params },
  ]);
};
