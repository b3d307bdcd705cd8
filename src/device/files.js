import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export const files = {
  /** The file that the user chose, still unread, or null if they chose none. */
  async pick() {
    const { canceled, assets } = await getDocumentAsync({
      // Android labels tables in many ways, and greys out a file of any type not named.
      type: "*/*",
      // The picker would copy a file of any size, on the main thread.
      copyToCacheDirectory: false,
    });
    if (canceled) return null;

    const [{ name, size, uri }] = assets;
    const file = new File(uri);
    // A provider need not report a size, so a caller checks the bytes as well.
    return { name, size: size ?? file.size ?? 0, bytes: () => file.bytes() };
  },
};
