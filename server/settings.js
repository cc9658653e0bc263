import dotenv from "dotenv";
import { z } from "zod";
import { UsageError } from "./command.js";

const SETTINGS = {
  DATABASE_URL: {
    schema: z.string().regex(/^postgres(ql)?:\/\//),
    hint: "PostgreSQL's address, such as postgres://user:password@host/sillmark",
  },
  MEDIA_DIR: { schema: z.string(), hint: "the directory for meshes and photos" },
  PUBLIC_URL: {
    schema: z.url({ protocol: /^https?$/ }),
    hint: "the server's public address, such as https://audits.example.com",
  },
  SMTP_URL: {
    schema: z.url({ protocol: /^smtps?$/ }),
    hint: "the mail server's address, such as smtps://user:password@mail.example.com",
  },
  MAIL_FROM: { schema: z.string().includes("@"), hint: "the address that mail is sent from" },
  PORT: { schema: z.coerce.number().int().min(0).max(65535).default(3000), hint: "a port number" },
  HOST: { schema: z.string().default("127.0.0.1"), hint: "the address to listen on" },
  TRUST_PROXY: { schema: z.string().default("loopback"), hint: "the addresses of your reverse proxies" },
};

export const loadEnvFile = () => dotenv.config({ quiet: true });

export function readSetting(name, environment = process.env) {
  const { schema, hint } = SETTINGS[name];
  const result = schema.safeParse(environment[name] || undefined);
  if (!result.success) throw new UsageError(`Set ${name} to ${hint}, in the environment or in .env.`);
  return result.data;
}

export const readSettings = (environment = process.env) =>
  Object.fromEntries(Object.keys(SETTINGS).map((name) => [name, readSetting(name, environment)]));
