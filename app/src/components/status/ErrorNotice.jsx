import { getErrorText } from '../../i18n/getErrorText.js';
import { Notice } from './Notice.jsx';

/** The user's text for a service `error`. Renders nothing without one. */
export function ErrorNotice({ error, ...noticeProps }) {
  if (!error) return null;
  return <Notice tone="danger" message={getErrorText(error)} {...noticeProps} />;
}
