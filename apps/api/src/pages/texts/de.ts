import { deletionDays, passwordLength } from "@isego/contract";
import { codeRules } from "@isego/services/auth";
import type { Texts } from "./en";

export const de: Texts = {
  language: "Deutsch",
  nav: { about: "Über Isego", languages: "Sprache" },
  documents: { privacy: "Datenschutz", terms: "Nutzungs\u00ADbedingungen", contact: "Kontakt" },
  operator: "Betreiber dieses Dienstes",
  fields: {
    email: "E-Mail",
    password: "Passwort",
    newPassword: "Neues Passwort",
    code: "Code",
    passwordHint: `Mindestens ${passwordLength.min} Zeichen. Ein paar Wörter genügen.`,
    show: "Zeigen",
    hide: "Verbergen",
  },
  signUp: {
    title: "Erstelle dein Konto",
    lead: "Mitmachen ist kostenlos. Kein anderes Mitglied sieht deine E-Mail-Adresse.",
    submit: "Konto erstellen",
    confirm: "Bestätigen",
    consent: "Wenn du ein Konto erstellst, akzeptierst du die Nutzungsbedingungen.",
    other: "Schon Mitglied?",
    link: "Registrieren",
  },
  signIn: {
    title: "Willkommen zurück",
    lead: "Melde dich an und rede wieder mit.",
    submit: "Anmelden",
    other: "Neu bei Isego?",
    link: "Anmelden",
    back: "Mit Passwort anmelden",
  },
  signInByCode: {
    title: "Mit Code anmelden",
    lead: "Wir schicken dir einen Code per E-Mail. So brauchst du kein Passwort.",
    confirm: "Anmelden",
    link: "Mit Code anmelden",
  },
  resetPassword: {
    title: "Passwort zurücksetzen",
    lead: "Wir schicken dir per E-Mail einen Code, mit dem du ein neues wählen kannst.",
    confirm: "Speichern und anmelden",
    effect: "Auf deinen anderen Geräten wirst du abgemeldet.",
    link: "Passwort vergessen?",
  },
  code: {
    send: "Code senden",
    title: "Sieh in dein Postfach",
    lead: `Gib den ${codeRules.digits}-stelligen Code ein. Unsere E-Mail ging an`,
    hint: `Er gilt ${codeRules.minutes} Minuten. Sieh auch im Spam-Ordner nach.`,
    resend: "Neuen Code senden",
    otherAddress: "Andere Adresse verwenden",
  },
  notices: {
    resent: "Wir haben dir noch eine E-Mail geschickt. Nimm den Code aus der neuesten.",
    expired:
      "Diese Registrierung ist abgelaufen. Gib dein Passwort noch einmal ein, um einen neuen Code zu bekommen.",
  },
  signedIn: {
    title: "Du bist angemeldet",
    lead: "Isego wird geöffnet …",
    outsideApp: "Isego gibt es als App. Öffne sie und melde dich dort an, um weiterzumachen.",
  },
  deleteAccount: {
    title: "Isego-Konto löschen",
    lead: "Wir schicken dir einen Code per E-Mail, um zu prüfen, dass das Konto dir gehört.",
    facts: [
      `Dein Konto funktioniert noch ${deletionDays} Tage wie gewohnt, und du kannst die Löschung in der App abbrechen.`,
      "Danach wird endgültig gelöscht: deine E-Mail-Adresse, dein Profil, wem du folgst und deine Reaktionen.",
      "Deine Beiträge und Kommentare bleiben unter „Gelöschtes Mitglied“ stehen, außer du lässt sie im nächsten Schritt löschen.",
    ],
    erase: "Auch den Text meiner Beiträge und Kommentare löschen",
    eraseHint: "Sonst bleibt er unter „Gelöschtes Mitglied“ stehen.",
    store:
      "Das Löschen deines Kontos beendet kein Abo. Kündige es im App Store oder bei Google Play, sonst zahlst du weiter.",
    confirm: "Mein Konto löschen",
  },
  deletionRequested: {
    title: "Löschung angefordert",
    lead: (day) =>
      `Dein Konto wird am ${day} gelöscht. Wenn du es behalten willst, melde dich vorher in der App an und brich die Löschung ab.`,
    textErased: "Auch der Text deiner Beiträge und Kommentare wird gelöscht.",
    textKept: "Deine Beiträge und Kommentare bleiben unter „Gelöschtes Mitglied“ stehen.",
  },
  home: {
    title: "Jede Meinung ist willkommen. Beurteilt wird nur das Verhalten.",
    lead: "Isego ist ein soziales Netzwerk, in dem ausgeloste Jurys aus Mitgliedern an die Stelle eines Moderationsteams treten.",
  },
  sharedPost: {
    title: "Ein Beitrag wurde mit dir geteilt",
    lead: "Beiträge auf Isego lesen Mitglieder, die auf die Charta geschworen haben, in der App.",
  },
  app: {
    open: "In Isego öffnen",
    get: "Noch keine App? Suche Isego im App Store oder bei Google Play und öffne diesen Link dann noch einmal auf deinem Handy.",
  },
  notFound: {
    title: "Hier ist nichts",
    lead: "Vielleicht ist der Link abgeschnitten oder vertippt. Prüfe ihn oder lass ihn dir noch einmal schicken.",
    home: "Zur Startseite",
  },
  problems: {
    emailEmpty: "Gib deine E-Mail-Adresse ein.",
    email: "Prüfe diese Adresse. Sie sollte aussehen wie name@example.org.",
    passwordShort: `Verwende mindestens ${passwordLength.min} Zeichen.`,
    passwordLong: `Verwende höchstens ${passwordLength.max} Zeichen.`,
    credentials: "E-Mail oder Passwort stimmt nicht. Prüfe beides oder melde dich mit Code an.",
    code: "Dieser Code ist falsch oder gilt nicht mehr. Prüfe ihn oder fordere einen neuen an.",
    unavailable: "Bei uns ist etwas schiefgegangen. Versuche es gleich noch einmal.",
    limits: {
      codesMailed: (when) => `An diese Adresse gingen zu viele Codes. Versuche es ${when} wieder.`,
      wrongCodes: (when) =>
        `Zu viele falsche Codes. Versuche es ${when} wieder oder melde dich mit Passwort an.`,
      wrongPasswords: (when) =>
        `Zu viele falsche Passwörter. Versuche es ${when} wieder oder melde dich mit Code an.`,
      signInCalls: (when) => `Zu viele Versuche aus deinem Netz. Versuche es ${when} wieder.`,
    },
  },
};
