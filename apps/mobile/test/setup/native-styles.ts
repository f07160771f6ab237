// Takes the place of global.css, so that class names become the styles that a phone would get.
import { beforeEach } from "@jest/globals";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

setupAllComponents();
beforeEach(() =>
  registerCSS(process.env.NATIVE_CSS ?? "", {
    inlineRem: 16,
    ignorePropertyWarningRegex: ["^--tw-"],
  }),
);
