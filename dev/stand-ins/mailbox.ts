import type { Mail, Mailer } from "@isego/services";

export interface Mailbox extends Mailer {
  /** Newest first: everything, or what went to one address. */
  read(to?: string): Mail[];
}

export function createMailbox(): Mailbox {
  const mails: Mail[] = [];
  return {
    async send(mail) {
      mails.unshift(mail);
    },
    read: (to) => mails.filter((mail) => !to || mail.to === to.trim().toLowerCase()),
  };
}

/** The sign-in code in a mail's text, if it has one. */
export const codeIn = (text = ""): string => text.match(/\b\d{6}\b/)?.[0] ?? "";
