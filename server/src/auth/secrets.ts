import { hash, randomBytes, randomInt } from 'node:crypto';

/** Omits 0, 1, I and O, which readers confuse. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** 256 random bits, safe in a URL. */
export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A random upper-case code for a person to type, with 5 bits per character. */
export function createCode(length: number, alphabet = CODE_ALPHABET): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** A fast hash suits random secrets. Passwords use Argon2id. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
