// The native halves of the file picker, share sheet and print dialog. Import this
// before their libraries, whose own JavaScript then runs on top of it.
import { provideExpoModules, provideModules } from "./modules";

export const system = {
  pickDocument: jest.fn(async () => ({ canceled: true, assets: null })),
  shareFile: jest.fn(async () => {}),
  shareText: jest.fn(async () => ({ action: "sharedAction" })),
  print: jest.fn(async () => {}),
};

provideExpoModules({
  ExpoDocumentPicker: { getDocumentAsync: system.pickDocument },
  ExpoSharing: { shareAsync: system.shareFile },
  ExpoPrint: { print: system.print },
});
provideModules({ ShareModule: { share: system.shareText } });

afterEach(() => Object.values(system).forEach((call) => call.mockClear()));
