import type { Post } from '@guard/core/schemas/post';
import { skipToken } from '@reduxjs/toolkit/query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RosterParams } from '../../constants/routes';
import { membersApi } from '../../redux/endpoints/members';
import { FieldButton } from '../inputs/FieldButton';
import { PickerField } from '../inputs/PickerField';
import { PickerSheet } from '../inputs/PickerSheet';
import { Row } from '../layout/Stack';
import { DateJump } from './DateJump';
import { useGuardChoices } from './useGuardChoices';

interface Props {
  posts: readonly Post[];
  shown: RosterParams & { date: string };
  onChange: (params: RosterParams) => void;
}

/** Whose week the roster shows, a post's or a guard's, and which. */
export function RosterFilters({ posts, shown, onChange }: Props) {
  const { t } = useTranslation(['roster', 'posts']);
  const { postId, memberId, date } = shown;
  const [isPicking, setPicking] = useState(false);
  const { currentData: guard } = membersApi.useMemberQuery(
    memberId ? { params: { id: memberId } } : skipToken,
  );
  // A deactivated post keeps the shifts that it has.
  const choices = useMemo(
    () =>
      [...posts]
        .sort((a, b) => Number(b.active) - Number(a.active))
        .map(post => ({
          value: post.id,
          label: post.name,
          detail: post.client,
          badges: post.active ? undefined : [{ label: t('posts:inactive') }],
        })),
    [posts, t],
  );

  return (
    <Row wrap>
      <View style={styles.long}>
        <PickerField
          label={t('post')}
          hideLabel
          icon={MapPin}
          choices={choices}
          placeholder={t('allPosts')}
          value={memberId ? null : postId}
          onChange={id => onChange({ postId: id, memberId: undefined })}
        />
      </View>
      <View style={styles.short}>
        <FieldButton
          label={t('guardsWeek')}
          hideLabel
          shown={guard?.fullName}
          placeholder={t('allGuards')}
          onPress={() => setPicking(true)}
        />
      </View>
      <View style={styles.short}>
        <DateJump
          label={t('goToDate')}
          hideLabel
          date={date}
          onChange={picked => onChange({ date: picked })}
        />
      </View>
      {isPicking && (
        <GuardPicker
          shown={shown}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

/** Apart, so that the guards load only when it opens. */
function GuardPicker({
  shown,
  onChange,
  onClose,
}: Omit<Props, 'posts'> & { onClose: () => void }) {
  const { t } = useTranslation('roster');
  const { choices: guards, ...loading } = useGuardChoices(shown.memberId);
  const choices = useMemo(
    () => guards && [{ value: '', label: t('allGuards') }, ...guards],
    [guards, t],
  );
  return (
    <PickerSheet
      {...loading}
      title={t('guardsWeek')}
      choices={choices}
      isChosen={id => id === (shown.memberId ?? '')}
      onPick={id => {
        onClose();
        onChange({ memberId: id || undefined });
      }}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  long: { flexGrow: 2, flexBasis: 280 },
  short: { flexGrow: 1, flexBasis: 160 },
});
