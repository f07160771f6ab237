import { expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { expectShown, start, tap } from "./app";

function loadEntry(apiUrl: string) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  jest.requireActual("../index");
}

// One test, because an entry that has once loaded is not run again.
it("starts only with an https server, and signs in at that one", async () => {
  expect(() => loadEntry("")).toThrow("https address");
  expect(() => loadEntry("http://town.example.org")).toThrow("https address");

  const register = jest.spyOn(AppRegistry, "registerComponent");
  loadEntry("https://town.example.org/");
  const App = register.mock.calls[0][1]();

  await start(<App />);
  expectShown("Every opinion is welcome. Only conduct is judged.");
  await tap("Sign in");
  expect(screen.getByLabelText("Sign in").props.source).toEqual({
    uri: "https://town.example.org/account/sign-in?locale=en",
  });
});
