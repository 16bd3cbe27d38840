import { analysisReducers } from './analysis/reducers.js';
import { desktopReducers } from './desktop/reducers.js';
import { detailReducers } from './detail/reducers.js';
import { listReducers } from './list/reducers.js';
import { recordReducers } from './record/reducers.js';
import { settingsReducers } from './settings/reducers.js';
import { subscriptionReducers } from './subscription/reducers.js';

const FEATURE_REDUCERS = [
  analysisReducers,
  desktopReducers,
  detailReducers,
  listReducers,
  recordReducers,
  settingsReducers,
  subscriptionReducers,
];

const mergeReducers = kind => Object.assign({}, ...FEATURE_REDUCERS.map(feature => feature[kind]));

/** Device settings, which redux-persist stores. The state of each is an object. */
export const PERSISTED_REDUCERS = mergeReducers('persisted');

/** View state, which lasts until the app closes. */
export const TRANSIENT_REDUCERS = mergeReducers('transient');
