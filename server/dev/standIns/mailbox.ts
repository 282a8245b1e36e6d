import type { Mail, Mailer } from '../../src/mail/mailer';

export interface Mailbox extends Mailer {
  /** Oldest first. Without `to`, every mail. */
  listMails(to?: string): Mail[];
}

export function createMailbox(): Mailbox {
  const mails: Mail[] = [];
  return {
    async sendMail(mail) {
      mails.push(mail);
    },
    listMails: (to) => mails.filter((mail) => to === undefined || mail.to === to.toLowerCase()),
  };
}
