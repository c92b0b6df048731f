/** Follows an amount that is charged for each night, day, hour or person, and so is no total. */
export const RATE_UNIT = String.raw`\s?(?:/|per|pro|par|por|a|al|la)\s?(?:[Nn](?:ight|acht|uit|oche|otte|oite)|[Dd](?:ay|ag|[ií]a)|Tag|jour|giorno|[Hh](?:our|eure|ora)|Stunde|[Pp]erso(?:n|na|nne|on)|pessoa|guest|adult)(?!\p{L})`;

export function isUnitRate(amountText: string): boolean {
  return new RegExp(RATE_UNIT, 'u').test(amountText);
}
