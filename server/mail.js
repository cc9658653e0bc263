import nodemailer from "nodemailer";

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }) {
  const transport = nodemailer.createTransport(
    { url: SMTP_URL, connectionTimeout: SMTP_TIMEOUT_MS, greetingTimeout: SMTP_TIMEOUT_MS },
    { from: MAIL_FROM },
  );

  function sendPasswordLink(user, token, { subject, introduction, closing }) {
    // Browsers never send a URL fragment, which keeps the token out of proxy logs.
    const link = new URL(`/dashboard/password#${token}`, PUBLIC_URL);
    return transport.sendMail({
      to: { name: user.displayName, address: user.email },
      subject,
      text: [`Hello ${user.displayName},`, introduction, link.href, closing].join("\n\n"),
    });
  }

  return {
    sendReset: (user, token) =>
      sendPasswordLink(user, token, {
        subject: "Reset your Sillmark password",
        introduction: "Open this link to choose a new password:",
        closing: "The link works once, for one hour. If you did not ask for it, ignore this mail.",
      }),
    sendInvitation: (user, token) =>
      sendPasswordLink(user, token, {
        subject: "You are invited to Sillmark",
        introduction: `A Sillmark ${user.role} account was made for you. Open this link to choose your password:`,
        closing: "The link works once, for three days. After that, use “Forgot password?” when you sign in.",
      }),
  };
}
