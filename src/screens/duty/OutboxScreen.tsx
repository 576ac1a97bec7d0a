import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { UnsentWarnings } from '../../components/duty/UnsentWarnings';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Section } from '../../components/layout/Section';
import { Txt } from '../../components/text/Txt';
import { useFormat } from '../../hooks/useFormat';
import { useObservable } from '../../hooks/useObservable';
import type { Rejection } from '../../services/outbox/formats';
import {
  dismissRejected,
  outboxStore,
  sendNow,
} from '../../services/outbox/outbox';
import { rejectionWords } from '../../services/outbox/rejections';

export function OutboxScreen() {
  const { t } = useTranslation('outbox');
  const format = useFormat();
  const { events, pingCount, rejected, sending, stalled } =
    useObservable(outboxStore);
  const anyWaiting = events.length + pingCount > 0;
  return (
    <ScreenFrame
      header={<ScreenHeader back title={t('title')} />}
      footer={
        anyWaiting && (
          <>
            {stalled && (
              <Txt tone="warn" align="center">
                {t('stalled')}
              </Txt>
            )}
            <PillButton
              icon={CloudUpload}
              label={t('sendNow')}
              busy={sending}
              onPress={sendNow}
            />
          </>
        )
      }
    >
      <UnsentWarnings />
      {rejected.length > 0 && (
        <Section title={t('rejected')}>
          <Txt tone="muted">{t('rejectedHelp')}</Txt>
          {rejected.map(item => (
            <RejectedCard key={item.id} {...item} />
          ))}
        </Section>
      )}
      {anyWaiting && (
        <Section title={t('waiting')}>
          <Txt tone="muted">{t('safe')}</Txt>
          {events.map(({ id, kind, at }) => (
            <Card key={id} bar="warn">
              <Txt variant="heading">{t(`kind.${kind}`)}</Txt>
              <Txt tone="muted">{format.dateTime(at)}</Txt>
            </Card>
          ))}
          {pingCount > 0 && (
            <Card bar="warn">
              <Txt variant="heading">{t('pings', { count: pingCount })}</Txt>
            </Card>
          )}
        </Section>
      )}
      {!anyWaiting && rejected.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
    </ScreenFrame>
  );
}

function RejectedCard(rejection: Rejection) {
  const { id, kind, at, count, claimedShiftId } = rejection;
  const tone = claimedShiftId ? 'warn' : 'bad';
  const { t } = useTranslation('outbox');
  const format = useFormat();
  const name = kind === 'ping' ? t('pings', { count }) : t(`kind.${kind}`);
  return (
    <Card
      bar={tone}
      footer={
        <PillButton
          variant="secondary"
          label={t('dismiss')}
          spokenLabel={t('dismissItem', { item: name })}
          onPress={() => dismissRejected(id)}
        />
      }
    >
      <Txt variant="heading">{name}</Txt>
      <Txt tone="muted">{format.dateTime(at)}</Txt>
      <Txt tone={tone}>{rejectionWords(rejection)}</Txt>
    </Card>
  );
}
