// A subnegotiation, an option, or any other Telnet command.
const TELNET = /\xFF(?:\xFA[^]*?\xFF\xF0|[\xFB-\xFE][^]|[^\xFA-\xFE])/;
const LINE_END = /[\r\n\0]/;
const NOTICE = /INFO\d+/g;
const OPTOMA_PROMPT = /Optoma_\w*> ?/g;
// The whole line, or what follows a prompt, or a number at the end of a greeting.
const REPLY = /^(?:.*?[>#]\s*)??(P|F|O[Kk].*)$|(O[Kk]\+?\d+)$/;
// The silence that ends a line with no ending: longer until the monitor's habit is known.
const FIRST_LULL_MS = 300;
const LULL_MS = 100;

const hasValue = ({ reply }) => Boolean(reply?.startsWith("OK"));

/**
 * Turns a monitor's bytes, however they are split, into `{ reply }`, `{ notice }` and
 * `{ noise }` messages. A reply is "P", "F", or "OK" and a value.
 */
export default class ReplyReader {
  /** The last command sent. Its echo can hold a user's text, so it is removed first. */
  echo = "";
  #unread = "";
  #line = "";
  #endsItsValues = null;

  /** The messages in the lines that these bytes complete. */
  push(bytes) {
    const lines = (this.#line + this.#withoutTelnet(bytes)).split(LINE_END);
    this.#line = lines.pop();
    return lines.flatMap((line) => {
      const messages = this.#interpret(line);
      // In "OK35INFO1", the ending may belong to the notice alone.
      if (messages.length === 1 && hasValue(messages[0]))
        this.#endsItsValues = true;
      return messages;
    });
  }

  /** The silence after which to `flush`, or null if the unfinished line must go on. */
  get lullMs() {
    const messages = this.peek().filter(({ noise }) => !noise);
    // "OK3" may be the start of "OK35", so a monitor that ends its values is waited for.
    const value = messages.find(hasValue);
    const cutShort = value && (this.#endsItsValues || value.reply === "OK");
    if (messages.length === 0 || cutShort) return null;
    return this.#endsItsValues === false ? LULL_MS : FIRST_LULL_MS;
  }

  /** The messages in the unfinished line, were it to end here. */
  peek() {
    return this.#interpret(this.#line);
  }

  /** Ends the unfinished line, for monitors that end theirs with nothing. */
  flush() {
    const messages = this.peek();
    this.#line = "";
    if (messages.some(hasValue)) this.#endsItsValues = false;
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
    const [, whole, ending] = REPLY.exec(rest) ?? [];
    const reply = (whole ?? ending)?.replace(/^Ok/, "OK");
    return [...messages, reply ? { reply } : { noise: rest }];
  }
}
