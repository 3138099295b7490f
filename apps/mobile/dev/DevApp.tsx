import type { ReactElement } from 'react';

import { App } from '../src/App';
import type { Services } from '../src/services';
import { SandboxSheet } from './SandboxSheet';

/** The app with the sandbox payment sheet. Both dev entry points render it. */
export function DevApp({ services }: { services: Services }): ReactElement {
  return (
    <>
      <App services={services} />
      <SandboxSheet />
    </>
  );
}
