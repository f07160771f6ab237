import type { Locale } from "@isego/contract";
import type { Mail } from "../core";
import { codeRules } from "./challenges";

/** `reset` answers a sign-up with a known address, and `noAccount` a sign-in with an unknown one. */
export type CodeMailKind = "signUp" | "reset" | "signIn" | "noAccount";

interface Wording extends Record<CodeMailKind, { subject: string; opening: string }> {
  expiry: string;
  unasked: string;
}

const { minutes } = codeRules;

const wordings: Record<Locale, Wording> = {
  en: {
    signUp: {
      subject: "Confirm your Isego account",
      opening: "Welcome to Isego. Enter this code to confirm your account:",
    },
    reset: {
      subject: "You already have an Isego account",
      opening:
        "This address already has an Isego account. Entering this code signs you in, resets your password to the one just chosen, and signs you out on your other devices:",
    },
    signIn: { subject: "Your Isego code", opening: "Enter this code to sign in to Isego:" },
    noAccount: {
      subject: "No Isego account uses this address",
      opening:
        "Someone asked for a sign-in code, but this address has no Isego account. Try another address of yours, or sign up in the app.",
    },
    expiry: `It works once, for ${minutes} minutes. Never share it with anyone.`,
    unasked: "If you didn’t ask for this, ignore this email. Nothing will change.",
  },
  fr: {
    signUp: {
      subject: "Confirmez votre compte Isego",
      opening: "Bienvenue sur Isego. Saisissez ce code pour confirmer votre compte :",
    },
    reset: {
      subject: "Vous avez déjà un compte Isego",
      opening:
        "Cette adresse a déjà un compte Isego. Ce code vous connecte, remplace votre mot de passe par celui qui vient d’être choisi et déconnecte vos autres appareils :",
    },
    signIn: {
      subject: "Votre code Isego",
      opening: "Saisissez ce code pour vous connecter à Isego :",
    },
    noAccount: {
      subject: "Aucun compte Isego n’utilise cette adresse",
      opening:
        "Un code de connexion a été demandé, mais cette adresse n’a pas de compte Isego. Essayez une autre de vos adresses, ou inscrivez-vous dans l’application.",
    },
    expiry: `Il est valable une seule fois, pendant ${minutes} minutes. Ne le communiquez à personne.`,
    unasked: "Si vous n’avez rien demandé, ignorez cet e-mail. Rien ne changera.",
  },
  es: {
    signUp: {
      subject: "Confirma tu cuenta de Isego",
      opening: "Te damos la bienvenida a Isego. Introduce este código para confirmar tu cuenta:",
    },
    reset: {
      subject: "Ya tienes una cuenta de Isego",
      opening:
        "Esta dirección ya tiene una cuenta de Isego. Este código inicia tu sesión, cambia tu contraseña por la que se acaba de elegir y cierra la sesión en tus otros dispositivos:",
    },
    signIn: {
      subject: "Tu código de Isego",
      opening: "Introduce este código para iniciar sesión en Isego:",
    },
    noAccount: {
      subject: "Ninguna cuenta de Isego usa esta dirección",
      opening:
        "Alguien pidió un código de acceso, pero esta dirección no tiene cuenta en Isego. Prueba con otra de tus direcciones o regístrate en la aplicación.",
    },
    expiry: `Sirve una sola vez, durante ${minutes} minutos. No lo compartas con nadie.`,
    unasked: "Si no lo has pedido tú, ignora este correo. No cambiará nada.",
  },
  de: {
    signUp: {
      subject: "Bestätige dein Isego-Konto",
      opening: "Willkommen bei Isego. Gib diesen Code ein, um dein Konto zu bestätigen:",
    },
    reset: {
      subject: "Du hast schon ein Isego-Konto",
      opening:
        "Zu dieser Adresse gibt es schon ein Isego-Konto. Dieser Code meldet dich an, ersetzt dein Passwort durch das eben gewählte und meldet dich auf deinen anderen Geräten ab:",
    },
    signIn: {
      subject: "Dein Isego-Code",
      opening: "Gib diesen Code ein, um dich bei Isego anzumelden:",
    },
    noAccount: {
      subject: "Zu dieser Adresse gibt es kein Isego-Konto",
      opening:
        "Jemand hat einen Anmeldecode angefordert, aber zu dieser Adresse gibt es kein Isego-Konto. Versuche es mit einer anderen deiner Adressen oder registriere dich in der App.",
    },
    expiry: `Er gilt ein einziges Mal und ${minutes} Minuten lang. Gib ihn an niemanden weiter.`,
    unasked: "Wenn du das nicht warst, ignoriere diese E-Mail. Es ändert sich nichts.",
  },
};

/** The code stays out of the subject, which lock screens and mail servers' logs show. */
export function writeCodeMail(kind: CodeMailKind, locale: Locale, code: string): Omit<Mail, "to"> {
  const { expiry, unasked } = wordings[locale];
  const { subject, opening } = wordings[locale][kind];
  const paragraphs = kind === "noAccount" ? [opening, unasked] : [opening, code, expiry, unasked];
  return { subject, text: paragraphs.join("\n\n") };
}
