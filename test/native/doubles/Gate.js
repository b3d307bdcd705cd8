import { setImmediate } from "node:timers";

/** Work handed to a Java thread: never done at once, and as late as a test wants. */
export class Gate {
  held = null;

  run(task) {
    if (this.held) this.held.push(task);
    else setImmediate(task);
  }

  /** Keeps the work back until the returned function is called. */
  hold() {
    const tasks = [];
    this.held = tasks;
    return () => {
      this.held = null;
      tasks.splice(0).forEach((task) => setImmediate(task));
    };
  }
}
