import { z } from "zod";
import { createTextSchema, idSchema } from "./fields.js";

export const ROLE_LABELS = { auditor: "Auditor", coordinator: "Coordinator" };
export const MIN_PASSWORD_LENGTH = 10;

const MAX_PASSWORD_LENGTH = 200;
const EMAIL_MESSAGE = "Enter an e-mail address, such as name@example.com.";
const PASSWORD_TOO_LONG = `Use at most ${MAX_PASSWORD_LENGTH} characters.`;

const emailSchema = z.string(EMAIL_MESSAGE).trim().toLowerCase().max(254, EMAIL_MESSAGE).pipe(z.email(EMAIL_MESSAGE));
const roleSchema = z.enum(Object.keys(ROLE_LABELS), "Choose auditor or coordinator.");
const tokenSchema = z.string().min(1).max(200);

export const newPasswordSchema = z.object({
  password: z
    .string("Enter a password.")
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, PASSWORD_TOO_LONG),
});

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string("Enter your password.").min(1, "Enter your password.").max(MAX_PASSWORD_LENGTH, PASSWORD_TOO_LONG),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = newPasswordSchema.extend({ token: tokenSchema });

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });

export const newUserSchema = z.object({
  email: emailSchema,
  displayName: createTextSchema({ maxLength: 100, requiredMessage: "Enter a name." }),
  role: roleSchema,
});

export const accessTokenSchema = z.object({ token: tokenSchema });

export const sessionSchema = accessTokenSchema.extend({
  refreshToken: tokenSchema,
  user: z.object({ id: idSchema, email: z.string(), displayName: z.string(), role: roleSchema }),
});

export const acknowledgementSchema = z.object({ ok: z.literal(true) });

export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
