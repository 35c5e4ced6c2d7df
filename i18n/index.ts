// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import auth from './language/en/auth.json';
import common from './language/en/common.json';
import community from './language/en/community.json';
import feedback from './language/en/feedback.json';
import home from './language/en/home.json';
import interview from './language/en/interview.json';
import library from './language/en/library.json';
import portfolio from './language/en/portfolio.json';
import practice from './language/en/practice.json';
import profile from './language/en/profile.json';
import progress from './language/en/progress.json';
import resume from './language/en/resume.json';

const en = {
  auth,
  common,
  community,
  feedback,
  home,
  interview,
  library,
  portfolio,
  practice,
  profile,
  progress,
  resume,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});
