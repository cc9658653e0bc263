import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { listenOnPort } from "../../server/server.js";

/** Starts an SMTP server on loopback that passes each mail's recipient, subject and link to `onMail`. */
export async function startMailSink(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        onMail({ to: session.envelope.rcptTo[0].address, subject, link: text.match(/^https?:\/\/\S+/m)?.[0] });
        callback();
      }, callback);
    },
  });
  const port = await listenOnPort(smtpServer.server, 0, "127.0.0.1");
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    stopMailSink: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
