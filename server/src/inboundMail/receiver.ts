import type { Dependencies } from '../dependencies';

export interface MailReceiver {
  port: number;
  close(): Promise<void>;
}

export async function startMailReceiver({ config }: Dependencies): Promise<MailReceiver> {
  return { port: config.inboundSmtpPort, close: async () => {} };
}
