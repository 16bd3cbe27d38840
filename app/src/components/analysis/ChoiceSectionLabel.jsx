import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../layout/SectionLabel.jsx';
import { OptionSheet } from '../overlay/OptionSheet.jsx';
import { useOverlay } from '../overlay/useOverlay.js';

/** A SectionLabel that names the chosen one of `options` and, if there are others, offers them. */
export function ChoiceSectionLabel({ title, label, options, value, onChange }) {
  const { t } = useTranslation('analysis');
  const sheet = useOverlay();
  const valueLabel = options.find(option => option.value === value)?.label;
  if (options.length <= 1) return <SectionLabel title={title} caption={valueLabel} />;
  return (
    <>
      <SectionLabel
        title={title}
        actionLabel={valueLabel}
        actionAccessibilityLabel={t('choice', { label, value: valueLabel })}
        onActionPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
