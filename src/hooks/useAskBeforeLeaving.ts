import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { warnBeforeClosing } from '../services/device/closeWarning';
import { confirm } from './useQuestion';

/** `justSaved` lets a screen leave in the same breath as it saves, before it redraws. */
export function useAskBeforeLeaving(
  hasUnsaved: boolean,
  justSaved: () => boolean,
) {
  const { t } = useTranslation('app');
  const navigation = useNavigation();

  usePreventRemove(hasUnsaved, async ({ data }) => {
    const mayLeave =
      justSaved() ||
      (await confirm({
        title: t('unsaved.title'),
        message: t('unsaved.message'),
        confirmLabel: t('unsaved.discard'),
        cancelLabel: t('unsaved.keep'),
        danger: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => (hasUnsaved ? warnBeforeClosing() : undefined), [hasUnsaved]);
}
