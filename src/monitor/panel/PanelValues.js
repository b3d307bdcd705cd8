import { PARAMS, READABLE_KEYS } from "@/constants/params";

/** What a panel has told, and what the user has set that it cannot or will not tell. */
export default class PanelValues {
  /** Each query's last value, or null if the panel would not say. */
  read = {};
  /** The value last sent for each parameter, by anyone in the app. */
  sent = {};
  #set = {};

  /** What to show for a parameter. */
  of(key) {
    return this.read[key] ?? this.#set[key] ?? PARAMS[key].defaultValue;
  }

  isSet(key) {
    return key in this.#set;
  }

  noteRead(key, value) {
    this.read[key] = value;
    if (value !== null) delete this.#set[key];
  }

  noteSet(key, value) {
    this.#set[key] = value;
  }

  /** Set-only values stay, as nothing could tell them again. */
  forgetReadable() {
    this.read = {};
    for (const key of READABLE_KEYS) delete this.#set[key];
  }

  notePowerCycle() {
    this.forgetReadable();
    delete this.#set.freeze;
  }
}
