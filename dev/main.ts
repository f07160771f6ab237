import { createLog, exitWith, OperatorError } from "@isego/api";
import { accounts } from "@isego/database";
import { eq } from "drizzle-orm";
import { testLogins, testPassword } from "./seed/logins";
import { launchApi } from "./server/launch-api";
import { LOOPBACK, readFreePort, readHost } from "./settings";
import { startExpo } from "./start-expo";
import { stopSignal } from "./stop-signal";

async function develop(): Promise<void> {
  const host = readHost();
  if (host === "0.0.0.0") {
    throw new OperatorError("A phone can't call 0.0.0.0: set HOST to this machine's LAN address.");
  }
  const port = await readFreePort("APP_PORT", 8081, LOOPBACK);
  const api = await launchApi(host, createLog("error"));
  const { email } = testLogins.visitor;
  const seeded = (await api.services.db.$count(accounts, eq(accounts.email, email))) > 0;
  const stopping = stopSignal();
  const expo = startExpo({ host, port, apiUrl: api.url });

  const phone =
    host === LOOPBACK ? "set HOST to this machine's LAN address" : `exp://${host}:${port}`;
  const login = `${email}, password "${testPassword}"`;
  const directions = `
  Isego is running. Ctrl-C stops it.

  The app, in a browser   ${expo.url}
  The app, on a phone     ${phone}
  Test login              ${seeded ? login : "none; sign up"}
  Mail, logins and clock  ${api.url}/dev
`;
  void expo.ready.then((answers) => answers && console.log(directions));

  await Promise.race([stopping, expo.ended]);
  [process.exitCode] = await Promise.all([expo.stop(), api.stop()]);
}

await develop().catch(exitWith);
