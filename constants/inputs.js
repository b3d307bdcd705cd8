/** Input sources. Those that are not `standard` exist only on some Creative Touch models. */
export const INPUTS = [
  { value: "hdmi1", set: 1, read: 7, standard: true },
  { value: "hdmi2", set: 15, read: 8, standard: true },
  { value: "hdmiFront", set: 26, read: 22, standard: true },
  { value: "usbC", set: 27, read: 23, standard: true },
  { value: "vga", set: 5, read: 2, standard: true },
  { value: "dp", set: 20, read: 15, standard: true },
  { value: "android", set: 24, read: 20, standard: true },
  { value: "ops", set: 25, read: 21, standard: true },
  { value: "hdmi3", set: 16, read: 9, standard: false },
  { value: "hdmi4", set: 29, read: 25, standard: false },
  { value: "usbC2", set: 30, read: 26, standard: false },
  { value: "typeCFront", set: 31, read: 28, standard: false },
  { value: "typeC", set: 32, read: 29, standard: false },
];
