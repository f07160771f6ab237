import { fileURLToPath } from "node:url";

// The build keeps its code one folder deep, like this file, so the same paths hold there.
const folder = (name: string): string => fileURLToPath(new URL(`../${name}`, import.meta.url));

export const folders = {
  firstCharter: folder("charter/1.0.0"),
  public: folder("public"),
  views: folder("views"),
};
