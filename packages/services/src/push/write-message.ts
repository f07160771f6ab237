import { pushChannelId, type Locale, type NotificationKind } from "@isego/contract";
import type { PushMessage } from "../core";
import type { ClaimedPush } from "./claim-pushes";

// `verdict` also announces a void case, so its line promises no verdict.
const lines: Record<Locale, Record<NotificationKind, string>> = {
  en: {
    reply: "You have a new reply.",
    mention: "Someone mentioned you.",
    follow: "Someone new follows you.",
    summons: "You have been drawn for a jury.",
    case_opened: "Something you wrote is under review.",
    verdict: "A case has closed. See the outcome.",
    proposal_result: "The result of a Proposal is in.",
  },
  fr: {
    reply: "Vous avez une nouvelle réponse.",
    mention: "Quelqu’un vous mentionne.",
    follow: "Une nouvelle personne vous suit.",
    summons: "Le tirage au sort vous appelle à siéger dans un jury.",
    case_opened: "Un de vos textes est en cours d’examen.",
    verdict: "Une affaire est close. Consultez son issue.",
    proposal_result: "Le résultat d’une Proposition est connu.",
  },
  es: {
    reply: "Tienes una respuesta nueva.",
    mention: "Alguien te ha mencionado.",
    follow: "Alguien ha empezado a seguirte.",
    summons: "Te ha tocado por sorteo formar parte de un jurado.",
    case_opened: "Algo que escribiste está en revisión.",
    verdict: "Se ha cerrado un caso. Consulta el resultado.",
    proposal_result: "Ya está el resultado de una Propuesta.",
  },
  de: {
    reply: "Du hast eine neue Antwort.",
    mention: "Jemand hat dich erwähnt.",
    follow: "Jemand folgt dir jetzt.",
    summons: "Du wurdest für eine Jury ausgelost.",
    case_opened: "Ein Text von dir wird geprüft.",
    verdict: "Ein Fall ist abgeschlossen. Sieh dir das Ergebnis an.",
    proposal_result: "Das Ergebnis zu einem Antrag liegt vor.",
  },
};

export function writeMessage({ token, locale, kind, notificationId }: ClaimedPush): PushMessage {
  return {
    to: token,
    title: "Isego",
    body: lines[locale][kind],
    data: { notificationId },
    collapseId: notificationId,
    tag: notificationId,
    channelId: pushChannelId,
    // At any lower priority, a sleeping Android phone may get it late.
    priority: "high",
    sound: "default",
  };
}
