import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

const TOPICS = [
  'location',
  'identity',
  'faces',
  'pay',
  'access',
  'rights',
] as const;

export function PrivacyText() {
  const { t } = useTranslation('privacy');
  const { agency } = useSession();
  return (
    <Stack gap="lg">
      <Txt>{t('intro', { agency: agency.name })}</Txt>
      {TOPICS.map(topic => (
        <Stack key={topic} gap="xs">
          <Txt variant="label" role="heading" aria-level={2}>
            {t(`${topic}.title`)}
          </Txt>
          <Txt tone="muted">{t(`${topic}.text`)}</Txt>
        </Stack>
      ))}
    </Stack>
  );
}
