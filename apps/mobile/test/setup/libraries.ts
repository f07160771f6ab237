// Doubles for the libraries that need a phone. The app's own code all runs as it ships.
import { jest } from "@jest/globals";
import { AppState, DeviceEventEmitter, Linking } from "react-native";
import { phone as mockPhone } from "../phone";

const mockFrom = (path: string) => jest.requireActual<Record<string, unknown>>(path);

jest.mock("@gorhom/bottom-sheet", () => mockFrom("./bottom-sheet"));
jest.mock("@react-native-async-storage/async-storage", () =>
  mockFrom("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  mockFrom("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => mockFrom("node:crypto"));
jest.mock("expo-haptics", () => ({
  ...mockFrom("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-notifications", () => mockFrom("./notifications"));
jest.mock("react-native-keyboard-controller", () =>
  mockFrom("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => mockFrom("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

jest.mock("expo-linking", () => ({
  ...mockFrom("expo-linking"),
  createURL: (path: string) => `isego://${path}`,
  getLinkingURL: () => mockPhone.link,
  useLinkingURL: () => mockPhone.link,
}));
// On Android the router asks React Native instead.
jest.mocked(Linking.getInitialURL).mockImplementation(async () => mockPhone.link);

jest
  .mocked(AppState.addEventListener)
  .mockImplementation((_change, hear) => DeviceEventEmitter.addListener("appState", hear));

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, secret: string) => mockPhone.keychain.set(key, secret),
  deleteItemAsync: async (key: string) => mockPhone.keychain.delete(key),
}));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...mockFrom("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  ...mockFrom("./list-layout"),
}));

jest.mock("../../modules/store-billing", () => ({
  storeBillingModule: {
    addListener: () => ({ remove: () => undefined }),
    getPrice: async (product: string) => (product === "yearly" ? "€24.99" : "€99.99"),
    getUnfinished: async () => [],
  },
}));
