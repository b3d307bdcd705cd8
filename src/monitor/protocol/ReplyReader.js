import { now } from "@/src/utils/async/clock";

// A subnegotiation, an option, or any other Telnet command.
const TELNET = /\xFF(?:\xFA[^]*?\xFF\xF0|[\xFB-\xFE][^]|[^\xFA-\xFE])/;
const LINE_END = /(\r[\n\0]?|[\n\0])/;
// prettier-ignore
const ENDING_NAMES = { "\r": "CR", "\r\n": "CRLF", "\r\0": "CR NUL", "\n": "LF", "\0": "NUL" };
const NOTICE = /INFO\d+/g;
const OPTOMA_PROMPT = /Optoma_\w*> ?/g;
// The whole line, or what follows a prompt, or a number at the end of a greeting.
const REPLY = /^(?:.*?[>#]\s*)??(P|F|O[Kk].*)$|(O[Kk]\+?\d+)$/;
// With no line endings, a reply that is sent twice arrives as one line.
const DOUBLED = /^(P|F|O[Kk].+)\1$/;
// The silence that ends a line with no ending: longer until the monitor's habit is known.
const FIRST_SILENCE_MS = 300;
const SILENCE_MS = 100;

const hasValue = ({ reply }) => Boolean(reply?.startsWith("OK"));

/**
 * Turns a monitor's bytes, however they are split, into messages: `{ reply }`, which is "P",
 * "F", or "OK" and a value; `{ notice }`; `{ noise }`; and `{ remainder }`, the last digits of
 * a value that was taken for complete too early.
 */
export default class ReplyReader {
  /** The last command sent. Its echo can hold a user's text, so it is removed first. */
  echo = "";
  /** The name of the ending that the monitor puts after a value, "none", or null. */
  lineEnding = null;
  #unread = "";
  #line = "";
  #endedBySilence = false;
  #heardAt = 0;
  #longestPauseMs = 0;

  /** The messages in the lines that these bytes complete. */
  push(bytes) {
    const text = this.#withoutTelnet(bytes);
    if (!text) return [];
    const [remainder = ""] = (this.#endedBySilence && /^\d+/.exec(text)) || [];
    if (remainder || this.peek().some(hasValue)) {
      const pauseMs = now() - this.#heardAt;
      this.#longestPauseMs = Math.max(this.#longestPauseMs, pauseMs);
    }
    this.#heardAt = now();
    this.#endedBySilence = false;

    const messages = remainder ? [{ remainder }] : [];
    const parts = (this.#line + text.slice(remainder.length)).split(LINE_END);
    this.#line = parts.pop();
    for (let index = 0; index < parts.length; index += 2) {
      const inLine = this.#interpret(parts[index]);
      // In "OK35INFO1", the ending may belong to the notice alone.
      if (inLine.length === 1 && hasValue(inLine[0]))
        this.lineEnding = ENDING_NAMES[parts[index + 1]];
      messages.push(...inLine);
    }
    return messages;
  }

  /** The silence after which to `flush`, or null if the unfinished line must go on. */
  get silenceMs() {
    const messages = this.peek().filter(({ noise }) => !noise);
    const endsValues = ![null, "none"].includes(this.lineEnding);
    // "OK3" may be the start of "OK35", so a monitor that ends its values is waited for.
    const value = messages.find(hasValue);
    const unfinished = value && (endsValues || value.reply === "OK");
    if (messages.length === 0 || unfinished) return null;
    const usualMs = this.lineEnding === "none" ? SILENCE_MS : FIRST_SILENCE_MS;
    return Math.max(usualMs, this.#longestPauseMs + SILENCE_MS);
  }

  /** The messages in the unfinished line, were it to end here. */
  peek() {
    return this.#interpret(this.#line);
  }

  /** Ends the unfinished line, for monitors that end theirs with nothing. */
  flush() {
    const messages = this.peek();
    this.#line = "";
    this.#endedBySilence = messages.some(hasValue);
    if (this.#endedBySilence) this.lineEnding = "none";
    return messages;
  }

  #withoutTelnet(bytes) {
    let text = "";
    this.#unread += String.fromCharCode(...bytes);
    for (;;) {
      const [plain] = this.#unread.split("\xFF", 1);
      text += plain;
      this.#unread = this.#unread.slice(plain.length);
      const command = TELNET.exec(this.#unread);
      if (command?.index !== 0) return text;
      this.#unread = this.#unread.slice(command[0].length);
    }
  }

  #interpret(line) {
    const [said] = line.replace(this.echo, "").split("~", 1);
    const messages = (said.match(NOTICE) ?? []).map((notice) => ({ notice }));
    const rest = said.replace(NOTICE, "").replace(OPTOMA_PROMPT, "").trim();
    if (!rest) return messages;
    const [, whole, ending] = REPLY.exec(rest.replace(DOUBLED, "$1")) ?? [];
    const reply = (whole ?? ending)?.replace(/^Ok/, "OK");
    return [...messages, reply ? { reply } : { noise: rest }];
  }
}
