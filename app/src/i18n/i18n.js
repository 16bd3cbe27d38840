import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import analysis from './en/analysis.json';
import backup from './en/backup.json';
import common from './en/common.json';
import connections from './en/connections.json';
import desktop from './en/desktop.json';
import detail from './en/detail.json';
import equipment from './en/equipment.json';
import importStrings from './en/import.json';
import list from './en/list.json';
import powerSaving from './en/powerSaving.json';
import record from './en/record.json';
import recovery from './en/recovery.json';
import repair from './en/repair.json';
import routes from './en/routes.json';
import segments from './en/segments.json';
import sensors from './en/sensors.json';
import settings from './en/settings.json';
import sources from './en/sources.json';
import subscription from './en/subscription.json';
import sync from './en/sync.json';
import views from './en/views.json';
import watch from './en/watch.json';
import workouts from './en/workouts.json';

const en = {
  common,
  analysis,
  backup,
  connections,
  desktop,
  detail,
  equipment,
  import: importStrings,
  list,
  powerSaving,
  record,
  recovery,
  repair,
  routes,
  segments,
  sensors,
  settings,
  sources,
  subscription,
  sync,
  views,
  watch,
  workouts,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  ns: Object.keys(en),
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
