import { lazy } from 'react';

import type { EditorComponent } from '../../editor';

/** Evaluates tentap and the embedded fonts when the first editor mounts, not at launch. */
export const LazyEditor: EditorComponent = lazy(async () => ({
  default: (await import('./TentapEditor')).TentapEditor,
}));
