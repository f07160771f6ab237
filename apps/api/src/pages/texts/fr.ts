import { deletionDays, passwordLength } from "@isego/contract";
import { codeRules } from "@isego/services/auth";
import type { Texts } from "./en";

export const fr: Texts = {
  language: "Français",
  nav: { about: "À propos d’Isego", languages: "Langue" },
  documents: { privacy: "Confidentialité", terms: "Conditions d’utilisation", contact: "Contact" },
  operator: "Exploitant de ce service",
  fields: {
    email: "E-mail",
    password: "Mot de passe",
    newPassword: "Nouveau mot de passe",
    code: "Code",
    passwordHint: `Au moins ${passwordLength.min} caractères. Quelques mots font l’affaire.`,
    show: "Afficher",
    hide: "Masquer",
  },
  signUp: {
    title: "Créez votre compte",
    lead: "L’inscription est gratuite. Aucun autre membre ne verra votre adresse e-mail.",
    submit: "Créer mon compte",
    confirm: "Confirmer",
    consent: "En créant un compte, vous acceptez les conditions d’utilisation.",
    other: "Déjà membre ?",
    link: "S’inscrire",
  },
  signIn: {
    title: "Bon retour parmi nous",
    lead: "Connectez-vous pour reprendre la conversation.",
    submit: "Se connecter",
    other: "Pas encore de compte ?",
    link: "Se connecter",
    back: "Se connecter par mot de passe",
  },
  signInByCode: {
    title: "Connexion par code",
    lead: "Nous vous envoyons un code par e-mail : pas besoin de mot de passe.",
    confirm: "Se connecter",
    link: "Se connecter avec un code",
  },
  resetPassword: {
    title: "Changez de mot de passe",
    lead: "Nous vous envoyons par e-mail un code pour en choisir un nouveau.",
    confirm: "Enregistrer et se connecter",
    effect: "Vos autres appareils seront déconnectés.",
    link: "Mot de passe oublié ?",
  },
  code: {
    send: "Envoyer le code",
    title: "Consultez vos e-mails",
    lead: `Saisissez le code à ${codeRules.digits} chiffres de l’e-mail envoyé à`,
    hint: `Il est valable ${codeRules.minutes} minutes. Pensez aux indésirables.`,
    resend: "Envoyer un nouveau code",
    otherAddress: "Utiliser une autre adresse",
  },
  notices: {
    resent: "Nous avons envoyé un autre e-mail. Utilisez le code du plus récent.",
    expired:
      "Cette inscription a expiré. Saisissez à nouveau votre mot de passe pour recevoir un code.",
  },
  signedIn: {
    title: "Connexion réussie",
    lead: "Ouverture d’Isego…",
    outsideApp: "Isego s’utilise dans son application. Ouvrez-la et connectez-vous pour continuer.",
  },
  deleteAccount: {
    title: "Supprimer votre compte Isego",
    lead: "Nous vous envoyons un code par e-mail pour vérifier que ce compte est le vôtre.",
    facts: [
      `Votre compte fonctionne normalement pendant ${deletionDays} jours, et vous pouvez annuler dans l’application.`,
      "Ensuite, votre adresse e-mail, votre profil, la liste des membres que vous suivez et vos réactions sont effacés pour de bon.",
      "Vos publications et commentaires restent, signés « Membre supprimé », sauf si vous les faites effacer à l’étape suivante.",
    ],
    erase: "Effacer aussi le texte de mes publications et commentaires",
    eraseHint: "Sinon, il reste, signé « Membre supprimé ».",
    store:
      "Supprimer votre compte ne met pas fin à un abonnement. Résiliez-le dans l’App Store ou sur Google Play, sinon la facturation continuera.",
    confirm: "Supprimer mon compte",
  },
  deletionRequested: {
    title: "Suppression demandée",
    lead: (day) =>
      `Votre compte sera supprimé le ${day}. Pour le garder, connectez-vous à l’application avant cette date et annulez.`,
    textErased: "Le texte de vos publications et commentaires sera effacé lui aussi.",
    textKept: "Vos publications et commentaires resteront, signés « Membre supprimé ».",
  },
  home: {
    title: "Toute opinion est la bienvenue. Seule la conduite est jugée.",
    lead: "Isego est un réseau social civique où des jurys de membres tirés au sort remplacent les modérateurs.",
  },
  sharedPost: {
    title: "Une publication a été partagée avec vous",
    lead: "Sur Isego, les publications se lisent dans l’application, entre membres qui ont prêté serment sur la charte.",
  },
  app: {
    open: "Ouvrir dans Isego",
    get: "Pas encore l’application ? Cherchez Isego dans l’App Store ou sur Google Play, puis rouvrez ce lien sur votre téléphone.",
  },
  notFound: {
    title: "Il n’y a rien ici",
    lead: "Le lien est peut-être tronqué ou mal saisi. Vérifiez-le, ou redemandez-le.",
    home: "Aller à l’accueil",
  },
  problems: {
    emailEmpty: "Saisissez votre adresse e-mail.",
    email: "Vérifiez cette adresse. Elle doit ressembler à nom@example.org.",
    passwordShort: `Utilisez au moins ${passwordLength.min} caractères.`,
    passwordLong: `Utilisez au plus ${passwordLength.max} caractères.`,
    credentials:
      "L’e-mail ou le mot de passe est incorrect. Vérifiez-les, ou connectez-vous avec un code.",
    code: "Ce code est incorrect ou n’est plus valable. Vérifiez-le, ou demandez-en un nouveau.",
    unavailable: "Un problème est survenu de notre côté. Réessayez dans un instant.",
    limits: {
      codesMailed: (when) => `Trop de codes ont été envoyés à cette adresse. Réessayez ${when}.`,
      wrongCodes: (when) =>
        `Trop de codes incorrects. Réessayez ${when}, ou connectez-vous avec votre mot de passe.`,
      wrongPasswords: (when) =>
        `Trop de mots de passe incorrects. Réessayez ${when}, ou connectez-vous avec un code.`,
      signInCalls: (when) => `Trop de tentatives proviennent de votre réseau. Réessayez ${when}.`,
    },
  },
};
