import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { postsApi } from '../../redux/endpoints/posts';
import { FieldButton } from '../inputs/FieldButton';
import type { FieldProps } from '../inputs/FieldFrame';
import { PickerSheet } from '../inputs/PickerSheet';
import { usePostNames } from './usePostNames';

interface Props extends FieldProps {
  value: string[];
  onChange: (postIds: string[]) => void;
  /** What an empty list reads as. */
  none: string;
  /** Posts that are not offered. */
  without?: ReadonlySet<string>;
}

export function PostsField({
  value,
  onChange,
  none,
  without,
  ...frame
}: Props) {
  const [isOpen, setOpen] = useState(false);
  const namesOf = usePostNames();
  const { data, error, refetch } = postsApi.usePostsQuery({ query: {} });
  // A post that has since been closed still has shifts to pay.
  const choices = useMemo(
    () =>
      data
        ?.filter(post => !without?.has(post.id))
        .sort((a, b) => Number(b.active) - Number(a.active))
        .map(post => ({
          value: post.id,
          label: post.name,
          detail: post.client,
        })),
    [data, without],
  );
  const chosen = new Set(value);
  function choose(ids: string[], isOn: boolean) {
    const next = new Set(value);
    ids.forEach(id => (isOn ? next.add(id) : next.delete(id)));
    onChange([...next]);
  }

  return (
    <>
      <FieldButton
        {...frame}
        icon={MapPin}
        shown={namesOf(value) || none}
        placeholder=""
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          multiple
          title={frame.label}
          choices={choices}
          loadError={error}
          onRetry={refetch}
          isChosen={id => chosen.has(id)}
          onPick={id => choose([id], !chosen.has(id))}
          onPickAll={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
