import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoiceChips } from '../inputs/Chips';
import type { FieldProps } from '../inputs/FieldFrame';
import { TextField } from '../inputs/TextField';
import { Stack } from '../layout/Stack';
import { guardFinder, type GuardChoice } from './namedGuards';

export interface TypedGuards {
  ids: string[];
  /** What names nobody yet. */
  typed: string;
}

interface Props extends FieldProps {
  guards: readonly GuardChoice[];
  value: TypedGuards;
  onChange: (value: TypedGuards) => void;
}

const SUGGESTED = 5;
const TYPED_MAX_LENGTH = 20_000;
const linesOf = (text: string) => text.split(/[\n;]/);

/** Takes guards a line at a time, typed or pasted, and suggests some for a line that is unclear. */
export function GuardsField({
  guards,
  value,
  onChange,
  error,
  ...frame
}: Props) {
  const { t } = useTranslation('roster');
  const { search, namedIn } = useMemo(() => guardFinder(guards), [guards]);
  const [unclear, setUnclear] = useState('');
  const { ids, typed } = value;
  const [line = '', ...laterLines] = linesOf(typed);
  const chosen = ids.flatMap(
    id => guards.find(each => each.value === id) ?? [],
  );
  const suggested = (line.trim() ? search(line) : [])
    .filter(guard => !chosen.includes(guard))
    .slice(0, SUGGESTED);
  const chips = [...chosen, ...suggested].map(guard => ({
    value: guard.value,
    label: [guard.label, guard.detail].filter(Boolean).join(' · '),
  }));

  function read(text: string) {
    if (linesOf(text).length <= linesOf(typed).length) {
      onChange({ ids, typed: text });
      return;
    }
    const lines = linesOf(text).filter(each => each.trim());
    const named = lines.map(namedIn);
    const left = lines.filter((_, index) => !named[index]?.length).join('\n');
    const added = named.flat().map(guard => guard.value);
    setUnclear(left);
    onChange({ ids: [...new Set([...ids, ...added])], typed: left });
  }

  return (
    <Stack gap="sm">
      <TextField
        {...frame}
        placeholder={t('fill.typeGuards')}
        error={typed && typed === unclear ? t('fill.unclear', { line }) : error}
        value={typed}
        onChangeText={read}
        maxLength={TYPED_MAX_LENGTH}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      {chips.length > 0 && (
        <MultiChoiceChips
          label={t('fill.chosen')}
          hideLabel
          choices={chips}
          value={ids}
          onChange={picked =>
            onChange({
              ids: picked,
              typed: picked.length > ids.length ? laterLines.join('\n') : typed,
            })
          }
        />
      )}
    </Stack>
  );
}
