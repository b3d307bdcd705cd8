// The native halves of the file picker, share sheet and print dialog. Import this
// before their libraries, whose own JavaScript then runs on top of it.
import { File, Paths } from "expo-file-system";

import { activity } from "./activity";
import { provideExpoModules, provideModules } from "./modules";

let finish = null;

/** Opens one of Android's windows, which puts the app in the background until it closes. */
async function cover() {
  if (finish) throw new Error("Another request is being processed");
  activity.pause();
  return new Promise((resolve) => (finish = resolve));
}

const calls = {
  pickDocument: jest.fn(async () => {
    const asset = await cover();
    return { canceled: !asset, assets: asset ? [asset] : null };
  }),
  shareFile: jest.fn(async (uri) => {
    if (!uri.startsWith("file://") || !new File(uri).exists)
      throw new Error("Only local file URLs are supported");
    await cover();
  }),
  shareText: jest.fn(async () => ({ action: "sharedAction" })),
  print: jest.fn(async () => void cover()),
};

export const system = {
  ...calls,
  isOpen: () => finish !== null,

  /** The user leaves the open window. */
  close(result) {
    activity.resume();
    finish(result);
    finish = null;
  },

  /** The user picks a file. A provider need not report its `size`. */
  pick(name, content, size = null) {
    const file = new File(Paths.document, name);
    file.create({ overwrite: true });
    file.write(Uint8Array.from(Buffer.from(content)));
    system.close({ name, size, uri: file.uri });
  },
};

provideExpoModules({
  ExpoDocumentPicker: { getDocumentAsync: calls.pickDocument },
  ExpoSharing: { shareAsync: calls.shareFile },
  ExpoPrint: { print: calls.print },
});
provideModules({ ShareModule: { share: calls.shareText } });

afterEach(() => {
  finish = null;
  Object.values(calls).forEach((call) => call.mockClear());
});
