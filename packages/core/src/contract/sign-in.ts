import { LIMITS } from './limits';

const EMAIL = /^[^\s@,;<>()"\\\0]+@[^\s@,;<>()"\\\0.]+(\.[^\s@,;<>()"\\\0.]+)+$/;
const MAX_EMAIL_LENGTH = 254;

export function cleanEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

export function emailProblem(typed: string): string | null {
  const email = cleanEmail(typed);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email)
    ? null
    : 'Enter an e-mail address, like name@example.com.';
}

/** Codes are often pasted with spaces or a hyphen. */
export function cleanCode(typed: string): string {
  return typed.replace(/[\s\u2010-\u2015-]/g, '');
}

export function codeProblem(typed: string): string | null {
  const code = cleanCode(typed);
  return code.length === LIMITS.signInCodeDigits && /^\d+$/.test(code)
    ? null
    : `Enter the ${LIMITS.signInCodeDigits} digits of your code.`;
}
