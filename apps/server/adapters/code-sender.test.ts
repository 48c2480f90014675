import { once } from "node:events";
import { createServer } from "node:http";
import { json, text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test, vi } from "vitest";

import { createCodeSender } from "./code-sender";

const email = { kind: "email", value: "ada@example.com" };
const phone = { kind: "phone", value: "+14105550123" };
const mailFrom = "Tagalong <hello@example.com>";

async function portOf(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return server.address().port;
}

test("an e-mail code goes out by SMTP", async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo[0].address, mail: await text(stream) });
      done();
    },
  });
  const smtpUrl = `smtp://127.0.0.1:${await portOf(smtp.server)}`;
  expect(await createCodeSender({ smtpUrl, mailFrom }).send(email, "004217")).toBe("email");
  expect(received).toEqual([
    { to: email.value, mail: expect.stringContaining("004217 is your Tagalong sign-in code") },
  ]);
});

test("a phone code goes to the webhook, and its refusal is an error", async () => {
  const received = [];
  const webhook = createServer(async (request, response) => {
    received.push(await json(request));
    response.writeHead(received.length === 1 ? 202 : 500).end();
  });
  const sender = createCodeSender({ smsWebhookUrl: `http://127.0.0.1:${await portOf(webhook)}/sms`, mailFrom });
  expect(await sender.send(phone, "004217")).toBe("sms");
  expect(received).toEqual([{ to: phone.value, text: expect.stringContaining("004217") }]);
  await expect(sender.send(phone, "004217")).rejects.toThrow("answered 500");
});

test("with no sender for its kind, a code goes to the terminal", async () => {
  const write = vi.spyOn(process.stdout, "write").mockReturnValue(true);
  onTestFinished(() => write.mockRestore());
  expect(await createCodeSender({ mailFrom }).send(phone, "004217")).toBe("terminal");
  expect(write).toHaveBeenCalledWith("Sign-in code for +14105550123: 004217\n");
});
