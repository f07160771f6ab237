import config from "../../apps/mobile/tailwind.config";

export default { ...config, content: config.content.map((files) => `../../apps/mobile/${files}`) };
