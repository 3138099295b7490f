import 'intl-pluralrules';

import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import { auth } from './en/auth';
import { common } from './en/common';
import { composer } from './en/composer';
import { drafts } from './en/drafts';
import { errors } from './en/errors';
import { lovedOnes } from './en/lovedOnes';
import { memories } from './en/memories';
import { playback } from './en/playback';
import { schedule } from './en/schedule';
import { settings } from './en/settings';
import { store } from './en/store';

const en = {
  common,
  auth,
  composer,
  drafts,
  errors,
  lovedOnes,
  memories,
  playback,
  schedule,
  settings,
  store,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export { i18n };

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // Values are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

/** Translates `message` if it is a key, as in a zod schema. Returns any other text unchanged. */
export function translateMessage(message: string | undefined): string | undefined {
  return message !== undefined && i18n.exists(message)
    ? i18n.t(message, { defaultValue: message })
    : message;
}
