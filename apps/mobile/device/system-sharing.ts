import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "./device";

export const systemSharing: Sharing = {
  async shareLink(url) {
    // Android shares only the message.
    await Share.share({ message: url });
  },

  async shareJson(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
};
