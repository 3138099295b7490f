import type { ReactElement } from 'react';

import { getErrorText } from '../api/errorText';
import { Notice } from './Notice';

/** Explains a failed request. It renders nothing while `error` is null. */
export function RequestError({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="danger" message={getErrorText(error)} />;
}
