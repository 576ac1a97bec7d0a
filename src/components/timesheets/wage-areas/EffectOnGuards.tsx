import type { WageEffect } from '@guard/core/schemas/wageArea';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../feedback/Notice';
import { Txt } from '../../text/Txt';

export function EffectOnGuards({ effect }: { effect: WageEffect }) {
  const { t } = useTranslation('timesheets');
  const { guards, raisedGuards, loweredGuards, lockedGuards } = effect;
  return (
    <>
      {guards === 0 && <Txt>{t('wageArea.effect.none')}</Txt>}
      {raisedGuards > 0 && (
        <Txt variant="heading" tone="good">
          {t('wageArea.effect.raised', { count: raisedGuards })}
        </Txt>
      )}
      {loweredGuards > 0 && (
        <Txt variant="heading" tone="bad">
          {t('wageArea.effect.lowered', { count: loweredGuards })}
        </Txt>
      )}
      {lockedGuards > 0 && (
        <Notice
          tone="warn"
          message={t('wageArea.effect.locked', { count: lockedGuards })}
        />
      )}
    </>
  );
}
