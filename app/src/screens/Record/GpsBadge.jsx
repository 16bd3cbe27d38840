import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/content/Badge.jsx';

const PROPS_BY_QUALITY = {
  strong: { tone: 'success', icon: 'signal-cellular-3' },
  fair: { tone: 'warning', icon: 'signal-cellular-2' },
  weak: { tone: 'danger', icon: 'signal-cellular-1' },
  searching: { tone: 'neutral', icon: 'signal-cellular-outline' },
  off: { tone: 'danger' },
};

/** With `isStandalone`, the label also says that it is about GPS. */
export function GpsBadge({ quality, isStandalone = false }) {
  const { t } = useTranslation('record');
  const label = t(`gps.${isStandalone ? 'standaloneQuality' : 'quality'}.${quality}`);
  return <Badge {...PROPS_BY_QUALITY[quality]} label={label} />;
}
