import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import billing from './en/billing.json';
import car from './en/car.json';
import common from './en/common.json';
import conditions from './en/conditions.json';
import describe from './en/describe.json';
import discover from './en/discover.json';
import drives from './en/drives.json';
import events from './en/events.json';
import garage from './en/garage.json';
import group from './en/group.json';
import guidance from './en/guidance.json';
import imports from './en/imports.json';
import map from './en/map.json';
import offline from './en/offline.json';
import planner from './en/planner.json';
import preview from './en/preview.json';
import recording from './en/recording.json';

/** A feature's keys start with its name, as in `drives.title`. Common keys have no prefix. */
export const featureTexts = {
  account,
  billing,
  car,
  conditions,
  describe,
  discover,
  drives,
  events,
  garage,
  group,
  guidance,
  imports,
  map,
  offline,
  planner,
  preview,
  recording,
};

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...common, ...featureTexts } } },
  initAsync: false,
  showSupportNotice: false,
  // React renders values as text, so they need no escaping.
  interpolation: { escapeValue: false },
});

export default i18n;
