import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;

// Normalization makes a password typed with combining accents equal to its precomposed form.
const deriveKey = (password, salt, cost) =>
  promisify(scrypt)(password.normalize("NFKC"), salt, KEY_BYTES, { ...cost, maxmem: MAX_MEMORY_BYTES });

export async function hashPassword(password) {
  const salt = randomBytes(16).toString("hex");
  const key = await deriveKey(password, salt, COST);
  return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("hex")].join("$");
}

/** Takes the same time without `passwordHash`, so that response time does not reveal whether an account exists. */
export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt, expectedKey] = passwordHash.split("$");
  const key = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, "hex"));
}
