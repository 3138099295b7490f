import i18next from 'i18next';

import type { CreditKind, Credits } from '../../api/types';

/** Returns text such as "3 short-range credits". */
function formatCreditCount(kind: CreditKind, count: number): string {
  return i18next.t(`store:credits.${kind}`, { count });
}

/** Names both kinds of credit, leaving out one that is at zero. */
export function formatBalance({ short, long }: Pick<Credits, CreditKind>): string {
  const first = formatCreditCount('short', short);
  const second = formatCreditCount('long', long);
  if (long === 0) {
    return first;
  }
  return short === 0 ? second : i18next.t('store:credits.both', { first, second });
}
