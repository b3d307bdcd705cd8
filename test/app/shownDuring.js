import { useSessionStore } from "@/src/store/sessionStore";

/** Each value in turn that `pick` gives of Control, while `work` runs. */
export default async function shownDuring(pick, work) {
  const shown = [pick(useSessionStore.getState())];
  const stop = useSessionStore.subscribe((control) => {
    if (pick(control) !== shown.at(-1)) shown.push(pick(control));
  });
  await work().finally(stop);
  return shown;
}
