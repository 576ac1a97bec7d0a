import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { EVERY_POST, usePostChoices } from '../../hooks/usePostChoices';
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
  // A post that has since been closed still has shifts to pay.
  const posts = usePostChoices(EVERY_POST);
  const choices = useMemo(
    () => posts.choices?.filter(choice => !without?.has(choice.value)),
    [posts.choices, without],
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
          {...posts}
          choices={choices}
          isChosen={id => chosen.has(id)}
          onPick={id => choose([id], !chosen.has(id))}
          onPickAll={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
