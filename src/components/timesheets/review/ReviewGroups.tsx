import { ruleOf, type Cause } from '@guard/core/schemas/cause';
import type { ReviewFilter } from '@guard/core/schemas/timesheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRefetchOnReturn } from '../../../hooks/useRefetchOnReturn';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { store } from '../../../redux/store';
import { failureText } from '../../../services/api/failureText';
import { space } from '../../../themes/metrics';
import { EmptyState, type EmptyStateProps } from '../../feedback/EmptyState';
import { FailureNotice } from '../../feedback/FailureNotice';
import { Pending } from '../../feedback/Pending';
import { toast } from '../../feedback/toast';
import { Section } from '../../layout/Section';
import type { Answering } from '../decisions/answering';
import { useAnswers } from '../decisions/useAnswers';
import { GroupCard } from './GroupCard';

interface Props {
  filter: ReviewFilter;
  controls: ReactNode;
  empty: EmptyStateProps;
  onOpen: (cause: Cause) => void;
}

const SECTIONS = ['claim', 'unpaid', 'doubt', 'each'] as const;

function sectionOf(cause: Cause) {
  const { about, usual } = ruleOf(cause);
  return usual ? about : 'each';
}

export function ReviewGroups({ filter, controls, empty, onOpen }: Props) {
  const { t } = useTranslation('timesheets');
  const { currentData, error, refetch } = timesheetsApi.useReviewGroupsQuery({
    query: filter,
  });
  useRefetchOnReturn(refetch);
  const { ask, dialog } = useAnswers();
  const [loading, setLoading] = useState<Cause>();

  /** The dialog sums the very lines that it will answer, and each is sent with its revision. */
  async function answerGroup(answering: Answering) {
    const { cause } = answering;
    setLoading(cause);
    try {
      const lines = store.dispatch(
        timesheetsApi.endpoints.groupLines.initiate(
          { query: { ...filter, cause } },
          { subscribe: false, forceRefetch: true },
        ),
      );
      ask(answering, await lines.unwrap());
    } catch (failure) {
      toast.error(failureText(failure));
    }
    setLoading(undefined);
  }

  return (
    <>
      <View style={styles.controls}>{controls}</View>
      <FailureNotice error={error} onRetry={refetch} />
      {!currentData && !error && <Pending />}
      {currentData?.items.length === 0 && <EmptyState {...empty} />}
      {SECTIONS.map(section => {
        const groups = currentData?.items.filter(
          ({ cause }) => sectionOf(cause) === section,
        );
        return (
          !!groups?.length && (
            <Section key={section} title={t(`review.section.${section}`)}>
              {groups.map(group => (
                <GroupCard
                  key={group.cause}
                  group={group}
                  isBusy={loading === group.cause}
                  onOpen={() => onOpen(group.cause)}
                  onAnswer={answerGroup}
                />
              ))}
            </Section>
          )
        );
      })}
      {dialog}
    </>
  );
}

// Level with those above a list, so that they stay under the finger.
const styles = StyleSheet.create({ controls: { marginTop: -space.lg } });
