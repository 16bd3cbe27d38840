import { TRIAL_DAY_COUNT } from '@lapwing/shared/subscription/entitlement.js';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/content/Badge.jsx';
import { Card } from '../../../components/content/Card.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { SpreadRow } from '../../../components/layout/SpreadRow.jsx';
import { createStyles } from '../../../theme/createStyles.js';

function Payment({ label, amount }) {
  return (
    <Text variant="small" color="textSecondary">
      {`${label} `}
      <Text variant="small" weight="bold">
        {amount}
      </Text>
    </Text>
  );
}

export function PlanCard({ offer: { price, trialEligible } }) {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  const values = { price, dayCount: TRIAL_DAY_COUNT };
  return (
    <Card style={styles.card}>
      <SpreadRow>
        <SpreadRow>
          <Text variant="subtitle">{t('plan.name')}</Text>
          {trialEligible && <Badge tone="success" label={t('plan.trialBadge', values)} />}
        </SpreadRow>
        <Text variant="title">{price}</Text>
      </SpreadRow>
      <SpreadRow>
        <Text variant="small" color="textSecondary">
          {t('plan.scope')}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('plan.period')}
        </Text>
      </SpreadRow>
      {trialEligible && (
        <SpreadRow style={styles.payments}>
          <Payment label={t('plan.today')} amount={t('plan.free')} />
          <Payment label={t('plan.afterTrial', values)} amount={t('plan.yearlyPrice', values)} />
        </SpreadRow>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: 0, paddingVertical: spacing.md, borderWidth: 2, borderColor: colors.accent },
  payments: {
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
