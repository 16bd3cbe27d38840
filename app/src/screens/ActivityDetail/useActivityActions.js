import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteActivities } from '../../components/activity/useDeleteActivities.js';
import { useCompareActivities } from '../Compare/useCompareActivities.js';

/** The `{icon, label, onPress}` of each action, by name. */
export function useActivityActions({ id: activityId }, { onExport, onDeleted }) {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const deleteActivities = useDeleteActivities();
  const compareActivities = useCompareActivities();
  return {
    compare: {
      icon: 'compare-horizontal',
      label: t('analysis:compare.title'),
      onPress: () => compareActivities([activityId]),
    },
    edit: {
      icon: 'pencil-outline',
      label: t('actions.edit'),
      onPress: () => navigation.navigate('ActivityEdit', { activityId }),
    },
    export: { icon: 'export-variant', label: t('backup:activity.action'), onPress: onExport },
    delete: {
      icon: 'trash-can-outline',
      label: t('actions.delete'),
      async onPress() {
        if (await deleteActivities([activityId])) onDeleted();
      },
    },
  };
}
