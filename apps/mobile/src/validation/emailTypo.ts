import { normalizeEmail } from './email';

const COMMON_DOMAINS = ['gmail.com', 'hotmail.com', 'icloud.com', 'outlook.com', 'yahoo.com'];
/** Real providers that are one edit away from a common domain. */
const SIMILAR_DOMAINS = ['email.com', 'mail.com', 'ymail.com'];

/** Reports whether one insertion, deletion, substitution or transposition turns `typed` into `domain`. */
function isOneEditAway(typed: string, domain: string): boolean {
  let index = 0;
  while (index < typed.length && typed[index] === domain[index]) index += 1;
  const typedRest = typed.slice(index);
  const domainRest = domain.slice(index);
  const transposedRest = typedRest.charAt(1) + typedRest.charAt(0) + typedRest.slice(2);
  return (
    typed !== domain &&
    (typedRest.slice(1) === domainRest ||
      typedRest === domainRest.slice(1) ||
      typedRest.slice(1) === domainRest.slice(1) ||
      transposedRest === domainRest)
  );
}

/** Returns the common domain that the address in `text` probably misspells, if there is one. */
export function suggestEmailDomain(text: string): string | undefined {
  const typedDomain = normalizeEmail(text)?.split('@')[1];
  if (!typedDomain || SIMILAR_DOMAINS.includes(typedDomain)) return undefined;
  return COMMON_DOMAINS.find((domain) => isOneEditAway(typedDomain, domain));
}
