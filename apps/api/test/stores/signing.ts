import { generateKeyPairSync, X509Certificate } from "node:crypto";
import jwt from "jsonwebtoken";
import { KJUR } from "jsrsasign";

export const newKeys = (type: "ec" | "rsa") =>
  generateKeyPairSync(type, {
    namedCurve: "P-256",
    modulusLength: 2048,
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });

const authority = { extname: "basicConstraints", cA: true };
const appleMark = (oid: string) => ({ extname: oid, extn: { null: "" } });

function certify(name: string, ext: object[], issuer?) {
  const subject = { name, ...newKeys("ec") };
  const signer = issuer ?? subject;
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${signer.name}` },
    notbefore: "200101000000Z",
    notafter: "99991231235959Z",
    sbjpubkey: subject.publicKey,
    cakey: signer.privateKey,
    sigalg: "SHA256withECDSA",
    ext,
  }).getPEM();
  return { ...subject, der: new X509Certificate(pem).raw };
}

/** A new certificate chain in the shape of Apple's, and a way to sign as the App Store does. */
export function newChain() {
  const root = certify("Root", [authority]);
  const middle = certify("Middle", [authority, appleMark("1.2.840.113635.100.6.2.1")], root);
  const leaf = certify("Leaf", [appleMark("1.2.840.113635.100.6.11.1")], middle);
  const x5c = [leaf, middle, root].map(({ der }) => der.toString("base64"));
  return {
    rootCertificate: root.der,
    sign: (payload: object) =>
      jwt.sign(payload, leaf.privateKey, { algorithm: "ES256", header: { x5c } }),
  };
}
