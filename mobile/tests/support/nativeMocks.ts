import { configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";

// The first render of the whole app loads most modules, which outlasts the default of one second.
configure({ asyncUtilTimeout: 15_000 });

// Node has these and Hermes does not.
for (const name of ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;

for (const picker of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[picker] = { open: jest.fn() };
}

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock("expo-crypto", () => {
  const { createHash, randomBytes, randomFillSync } = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    getRandomBytes: randomBytes,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
  getCalendars: () => [{ timeZone: "Europe/Oslo", uses24hourClock: true, firstWeekday: 2 }],
}));

jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.requireActual("react-native").Linking.addEventListener,
}));

// The real client, except that it never dials.
jest.mock("socket.io-client", () => ({
  io: (...options) => Object.assign(jest.requireActual("socket.io-client").io(...options), { connect: jest.fn() }),
}));
