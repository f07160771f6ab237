import { once } from "node:events";
import { text } from "node:stream/consumers";
import { KEYUTIL, KJUR } from "jsrsasign";
import { SMTPServer } from "smtp-server";

const keys = KEYUTIL.generateKeypair("EC", "secp256r1");

/** Self-signed, so only a process that is told to trust it does. */
export const certificate = new KJUR.asn1.x509.Certificate({
  sigalg: "SHA256withECDSA",
  cakey: keys.prvKeyObj,
  sbjpubkey: keys.pubKeyObj,
  serial: { int: 1 },
  issuer: { str: "/CN=Loopback mail" },
  subject: { str: "/CN=Loopback mail" },
  ext: [{ extname: "subjectAltName", array: [{ ip: "127.0.0.1" }] }],
  notbefore: "200101000000Z",
  notafter: "99991231235959Z",
}).getPEM();

export const unknownMailbox = "nobody@example.org";

const password = "p@ss/wörd";

/** A real SMTP server on loopback, which takes mail from one user. */
export async function startMailServer(protocol: "smtp" | "smtps", options = {}) {
  const logins = [];
  const mails = [];
  const smtp = new SMTPServer({
    secure: protocol === "smtps",
    cert: certificate,
    key: KEYUTIL.getPEM(keys.prvKeyObj, "PKCS8PRV"),
    disableReverseLookup: true,
    onAuth(login, _session, done) {
      logins.push(login.username);
      done(null, { user: login.password === password && login.username });
    },
    onRcptTo: ({ address }, _session, done) =>
      done(address === unknownMailbox ? new Error("5.1.1 No such mailbox") : null),
    async onData(stream, { envelope, secure }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ to, secure, message: await text(stream) });
      done();
    },
    ...options,
  });
  // A client that distrusts the certificate hangs up.
  smtp.on("error", () => undefined);
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  return {
    url: `${protocol}://isego:${encodeURIComponent(password)}@127.0.0.1:${smtp.server.address().port}`,
    logins,
    mails,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
