import MonitorError from "@/src/monitor/MonitorError";

const setsTheSame = ({ command: a }, { command: b }) =>
  a.type === "set" &&
  b.type === "set" &&
  a.key === b.key &&
  a.deviceId === b.deviceId;

/** Unsent jobs. Urgent ones go first, and a parameter has one waiting value at most. */
export default class CommandQueue {
  #jobs = [];

  get next() {
    return this.#jobs.find((job) => job.urgent) ?? this.#jobs[0];
  }

  add(job) {
    this.reject((older) => setsTheSame(older, job));
    this.#jobs.push(job);
  }

  /** Puts a job at the front, unless a newer value for its parameter is waiting. */
  addFirst(job) {
    if (this.#jobs.some((newer) => setsTheSame(job, newer))) {
      job.reject(new MonitorError("cancelled"));
    } else {
      this.#jobs.unshift(job);
    }
  }

  remove(job) {
    this.#jobs = this.#jobs.filter((other) => other !== job);
  }

  reject(test, error = new MonitorError("cancelled")) {
    for (const job of this.#jobs.filter(test)) {
      this.remove(job);
      job.reject(error);
    }
  }
}
