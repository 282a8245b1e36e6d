import { createTransport } from 'nodemailer';
import type Mail from 'nodemailer/lib/mailer';

/** Sends over a real connection to the receiver on loopback, and returns the reply code. */
export async function sendInboundMail(port: number, message: Mail.Options): Promise<number> {
  try {
    const { response } = await createTransport({ host: '127.0.0.1', port }).sendMail({
      from: 'sam@example.com',
      ...message,
    });
    return Number.parseInt(response);
  } catch (error) {
    const { responseCode } = error as { responseCode?: number };
    if (responseCode === undefined) throw error;
    return responseCode;
  }
}
