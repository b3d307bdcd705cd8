// Two tries, and one more for a query that was left out while the monitor was busy.
const EXCUSES_PER_COMMAND = 3;
const SHORT_LIFE_MS = 5000;
const SHORT_LIVES_LIMIT = 3;

/**
 * Decides whether a lost link is opened again. There is one reconnect, and a link that
 * gets through a whole read earns it back; no monitor can keep the app in a loop.
 */
export default class ReconnectBudget {
  #spare = true;
  #excuses = {};
  #shortLives = 0;
  #healthySince = null;

  markHealthy() {
    this.#healthySince ??= Date.now();
  }

  allows({ code, command, opened, answered }, monitorIsBusy) {
    if (!opened) return false;
    this.#reward();
    if (monitorIsBusy && code === "silent") return true;
    const spare = this.#spare;
    this.#spare = false;
    return (
      (answered && code !== "notMonitor" && this.#excuse(command)) || spare
    );
  }

  #reward() {
    if (this.#healthySince === null) return;
    const short = Date.now() - this.#healthySince < SHORT_LIFE_MS;
    this.#healthySince = null;
    this.#shortLives = short ? this.#shortLives + 1 : 0;
    if (this.#shortLives > SHORT_LIVES_LIMIT) return;
    this.#spare = true;
    this.#excuses = {};
  }

  /** A monitor that answers others may just not know this command. */
  #excuse(command) {
    if (!command || command.key === "power") return false;
    const name = `${command.type} ${command.key}`;
    this.#excuses[name] = (this.#excuses[name] ?? 0) + 1;
    return this.#excuses[name] <= EXCUSES_PER_COMMAND;
  }
}
