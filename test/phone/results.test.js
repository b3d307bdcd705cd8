import { destroyActivity, heading, launch, see, store, tap } from "./harness";

test("a run's results outlive the activity, until they are closed", async () => {
  store("Room 4", "Lab 1");
  await launch();
  for (const name of ["Select", "Select all", "Power on", "Power on"])
    await tap(name);
  await see("2 of 2 done");

  await destroyActivity();
  await launch();
  await see("2 of 2 done");

  await tap("Close");
  await destroyActivity();
  await launch();
  await heading("Monitors");
});
