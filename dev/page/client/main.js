import { card } from "./card.js";

const RETRY_MS = 1000;

const grid = document.querySelector("main");
const wifi = document.getElementById("wifi");
const notice = document.getElementById("notice");

function say(text) {
  notice.textContent = text;
  notice.hidden = !text;
}

function connect() {
  const feed = new WebSocket(`ws://${location.host}${location.pathname}feed`);
  const send = (request) => feed.send(JSON.stringify(request));
  const cards = new Map();
  let faultGroups;

  function cardOf(panel) {
    const { name } = panel;
    if (!cards.has(name)) {
      cards.set(
        name,
        card(panel, faultGroups, (action, value) =>
          send({ action, name, value }),
        ),
      );
      grid.append(cards.get(name).node);
    }
    return cards.get(name);
  }

  const handlers = {
    hello(message) {
      faultGroups = message.faultGroups;
      document.getElementById("app").href = `${message.appUrl}/`;
      grid.replaceChildren();
      grid.inert = wifi.disabled = false;
      say("");
    },
    school(message) {
      wifi.checked = message.wifi;
      for (const panel of message.panels) cardOf(panel).show(panel);
    },
    error: ({ message }) => say(message),
  };

  wifi.onchange = () => send({ action: "wifi", value: wifi.checked });
  feed.onmessage = ({ data }) => {
    const message = JSON.parse(data);
    handlers[message.type](message);
  };
  feed.onclose = () => {
    grid.inert = wifi.disabled = true;
    say(
      "The simulator has stopped. Run “npm run dev”, and this page comes back by itself.",
    );
    setTimeout(connect, RETRY_MS);
  };
}

connect();
