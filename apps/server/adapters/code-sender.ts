import { createTransport } from "nodemailer";

import { SECOND } from "@tagalong/contract";

import type { Identifier } from "@server/lib/identifier";

export interface CodeSender {
  /** Resolves to the way that the code went. */
  send(to: Identifier, code: string): Promise<"email" | "sms" | "terminal">;
}

interface Channels {
  smtpUrl?: string;
  mailFrom: string;
  smsWebhookUrl?: string;
}

const TIMEOUT_MS = 10 * SECOND;

export function createCodeSender({ smtpUrl, mailFrom, smsWebhookUrl }: Channels): CodeSender {
  const mail =
    smtpUrl &&
    createTransport({
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });

  return {
    async send({ kind, value }, code) {
      const text = `${code} is your Tagalong sign-in code. It works once, for 10 minutes.`;
      if (kind === "email" && mail) {
        await mail.sendMail({ from: mailFrom, to: value, subject: "Your Tagalong sign-in code", text });
        return "email";
      }
      if (kind === "phone" && smsWebhookUrl) {
        const response = await fetch(smsWebhookUrl, {
          method: "POST",
          headers: { "content-type": "application/json" },
          body: JSON.stringify({ to: value, text }),
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        await response.body?.cancel();
        if (!response.ok) throw new Error(`The SMS webhook answered ${response.status}`);
        return "sms";
      }
      process.stdout.write(`Sign-in code for ${value}: ${code}\n`);
      return "terminal";
    },
  };
}
