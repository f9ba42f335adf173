import type { Mail, Mailer } from '../../src/adapters/mailer.js';

interface FakeMailer extends Mailer {
  getLastCode(email: string): string | undefined;
}

export function createFakeMailer(): FakeMailer {
  const mails: Mail[] = [];
  return {
    async sendMail(mail) {
      mails.push(mail);
    },
    getLastCode: (email) => mails.findLast((mail) => mail.to === email)?.text.match(/\d{6}/)?.[0],
  };
}
