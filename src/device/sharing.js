import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export const sharing = {
  async file({ name, mimeType, text }) {
    // It stays in the cache, as the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async text(message) {
    await Share.share({ message });
  },
};
