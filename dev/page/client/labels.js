export const POWER = {
  on: "On",
  sleep: "Display sleep",
  standby: "Active standby",
  eco: "Eco standby",
};

export const INPUTS = {
  hdmi1: "HDMI 1",
  hdmi2: "HDMI 2",
  hdmiFront: "HDMI Front",
  usbC: "USB Type-C",
  vga: "VGA",
  dp: "DisplayPort",
  android: "Android",
  ops: "Slot-in PC",
  hdmi3: "HDMI 3",
  hdmi4: "HDMI 4",
  usbC2: "USB-C 2",
  typeCFront: "Type-C Front",
  typeC: "Type-C",
};

const ENDINGS = { cr: "CR", crlf: "CR LF", crnul: "CR NUL" };

export const optionLabel = (option) =>
  ENDINGS[option] ?? option[0].toUpperCase() + option.slice(1);

export const counted = (count, noun) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;
