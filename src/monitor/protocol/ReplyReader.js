// A subnegotiation, an option, or any other Telnet command.
const TELNET = /\xFF(?:\xFA[^]*?\xFF\xF0|[\xFB-\xFE][^]|[^\xFA-\xFE])/;
const LINE_END = /[\r\n\0]/;
const NOTICE = /INFO\d+/g;
const OPTOMA_PROMPT = /Optoma_\w*> ?/g;
// The whole line, or what follows a prompt, or a number at the end of a greeting.
const REPLY = /^(?:.*?[>#]\s*)??(P|F|O[Kk].*)$|(O[Kk]\+?\d+)$/;

/**
 * Turns a monitor's bytes, however they are split, into `{ reply }`, `{ notice }` and
 * `{ noise }` messages. A reply is "P", "F", or "OK" and a value.
 */
export default class ReplyReader {
  /** The last command sent. Its echo can hold a user's text, so it is removed first. */
  echo = "";
  #unread = "";
  #line = "";

  /** The messages in the lines that these bytes complete. */
  push(bytes) {
    const lines = (this.#line + this.#withoutTelnet(bytes)).split(LINE_END);
    this.#line = lines.pop();
    return lines.flatMap((line) => this.#interpret(line));
  }

  /** The messages in the unfinished line, were it to end here. */
  peek() {
    return this.#interpret(this.#line);
  }

  /** Ends the unfinished line, for monitors that end theirs with nothing. */
  flush() {
    const messages = this.peek();
    this.#line = "";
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
