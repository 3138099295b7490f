// The entry point of the browser preview: browser services with the fake store.
import './preview.css';

import { createRoot } from 'react-dom/client';

import { DevApp } from '../DevApp';
import { sandboxBilling } from '../SandboxSheet';
import { trackFontScale } from './fontScale';
import { createPreviewServices } from './services';

declare global {
  /** Set by browser tests, which share one build among several servers. */
  // eslint-disable-next-line no-var -- Only `var` declares a property of globalThis.
  var YEARPOST_API_URL: string | undefined;
}

const apiUrl: string =
  globalThis.YEARPOST_API_URL ?? import.meta.env.VITE_API_URL ?? 'http://localhost:8080';
const services = createPreviewServices({ apiUrl, billing: sandboxBilling });

// A phone has its fonts from the start. A browser would load each on first use, and not offline.
await Promise.allSettled(Array.from(document.fonts, (font) => font.load()));

trackFontScale();
createRoot(document.getElementById('root')!).render(<DevApp services={services} />);
