const SECRET_NAMES =
  'passw(?:or)?d|passcode|pwd|otp|cvv|cvc|card[_-]?(?:number|no)|access_token|id_token';

export const SECRET_PARAMETER = new RegExp(SECRET_NAMES, 'i');
const SECRET_URL_PARAMETER = new RegExp(`([?&#][\\w-]*(?:${SECRET_NAMES})=)[^&\\s)]+`, 'gi');
/** Groups of four, or the grouping of a 15-digit card. */
export const CARD_NUMBER = /\b[3-6]\d{3}(?:(?:[ -]?\d{4}){3}|[ -]?\d{6}[ -]?\d{5})\b/g;

/** Hides the card numbers that a page echoes, and the secrets that a GET form put in a URL. */
export function maskSecrets(text: string): string {
  return text
    .replace(SECRET_URL_PARAMETER, '$1hidden')
    .replace(CARD_NUMBER, (number) => (hasLuhnChecksum(number) ? '(card number)' : number));
}

function hasLuhnChecksum(number: string): boolean {
  const digits = [...number.replace(/\D/g, '')].reverse().map(Number);
  const sum = digits
    .map((digit, index) => (index % 2 === 0 ? digit : ((digit * 2) % 10) + Math.floor(digit / 5)))
    .reduce((total, digit) => total + digit, 0);
  return sum % 10 === 0;
}
