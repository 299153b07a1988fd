import {
  getCountryCallingCode,
  parseDigits,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { Refusal } from './refusal';

const EMERGENCY_NUMBERS = ['112', '911', '999', '000'];
const MAX_SHORT_DIGITS = 6;
export const EXTENSION = /^\d{3,6}$/;

/** Spaces, brackets, dashes and the invisible direction marks that come with a copied number. */
const DECORATION = /^tel:|[\s()./\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069\u2212-]/gi;

const undecorate = (input: string) =>
  input
    .normalize('NFKC')
    .trim()
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(DECORATION, '');

/**
 * E.164, or the bare digits of an extension or short code. A number is never refused for being unknown to
 * libphonenumber, whose data lags behind the networks.
 */
export function normalisePhone(input: string, country: CountryCode): string {
  const bare = undecorate(input);
  const typed = parseIncompletePhoneNumber(bare);
  const digits = parseDigits(typed);
  if (typed.length !== bare.length) throw new Refusal('A number can hold only digits, after an optional +');
  if (digits.length < 3) throw new Refusal('Enter at least 3 digits');

  const international = typed.startsWith('+');
  const parsed = parsePhoneNumberFromString(typed, country);
  if (!international && digits.length <= MAX_SHORT_DIGITS) return digits;
  // Spreadsheets and SMS gateways drop the plus.
  const withPlus = parsed?.isPossible() ? undefined : parsePhoneNumberFromString(`+${digits}`);
  const number =
    (withPlus?.isValid() || withPlus?.countryCallingCode === getCountryCallingCode(country) ? withPlus : parsed)
      ?.number ?? (international ? typed : `+${getCountryCallingCode(country)}${digits}`);
  if (number.length > 16) throw new Refusal('A number has at most 15 digits');
  return number;
}

/** The same, for a number that came from a network and cannot be sent back for correction. */
export function tryNormalisePhone(input: string, country: CountryCode): string | null {
  try {
    return normalisePhone(input, country);
  } catch {
    return null;
  }
}

export function planDial(input: string, country: CountryCode, extensions: string[]) {
  const bare = undecorate(input);
  const isFeatureCode = /^[\d*#]{3,32}$/.test(bare) && /[*#]/.test(bare);
  const number = isFeatureCode ? bare : normalisePhone(/^[\d*#]{0,2}$/.test(bare) ? '' : input, country);
  return { number, emergency: EMERGENCY_NUMBERS.includes(number) && !extensions.includes(number) };
}

/** A caller's number, or an empty string when it is withheld. */
export function callerNumber(user: string, country: CountryCode): string {
  return tryNormalisePhone(user, country) ?? '';
}

/** False for extensions, feature codes and withheld numbers. */
export function isOutsideNumber(number: string): boolean {
  return number.startsWith('+');
}

export function showNumber(number: string): string {
  if (!number) return 'Private number';
  const parsed = isOutsideNumber(number) ? parsePhoneNumberFromString(number) : undefined;
  return parsed?.isValid() ? parsed.formatInternational() : number;
}
