import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearch } from '../../hooks/useSearch';
import { iconSize, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { PillButton } from '../buttons/PillButton';
import { Tappable } from '../buttons/Tappable';
import { DataList } from '../lists/DataList';
import { Sheet } from '../sheets/Sheet';
import { Badges, type BadgeProps } from '../text/Badge';
import { Txt } from '../text/Txt';
import type { Choice } from './Chips';
import { SearchField } from './SearchField';
import { CheckboxRow } from './ToggleRows';
import { usePickerKeys } from './usePickerKeys';

type PickerChoice<Value> = Choice<Value> & {
  detail?: string;
  badges?: BadgeProps[];
};

export interface PickerChoices<Value> {
  /** Undefined while they load. */
  choices: readonly PickerChoice<Value>[] | undefined;
  loadError?: unknown;
  onRetry?: () => void;
}

interface Props<Value> extends PickerChoices<Value> {
  title: string;
  /** Picking toggles a choice, and a button closes the sheet. */
  multiple?: boolean;
  /** For choices that the server searches. */
  onSearch?: (query: string) => void;
  isChosen: (value: Value) => boolean;
  onPick: (value: Value) => void;
  /** Offers to tick or untick all that the search finds. */
  onPickAll?: (values: Value[], isOn: boolean) => void;
  onClose: () => void;
}

const wordsOf = ({ label, detail = '' }: PickerChoice<unknown>) =>
  `${label} ${detail}`;

export function PickerSheet<Value>({
  title,
  choices,
  loadError,
  onRetry,
  multiple,
  onSearch,
  isChosen,
  onPick,
  onPickAll,
  onClose,
}: Props<Value>) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const matches = useSearch(choices, wordsOf, onSearch ? '' : query);
  const keys = usePickerKeys(query, matches, ({ value }) => onPick(value));

  return (
    <Sheet title={title} onClose={onClose} tall>
      <View style={styles.search}>
        <SearchField
          label={t('search')}
          value={query}
          onChange={text => {
            setQuery(text);
            onSearch?.(text);
          }}
          ref={keys.search}
          onKeyPress={keys.onKeyPress}
        />
        {onPickAll && !!matches?.length && (
          <CheckboxRow
            label={t('selectAll', { number: matches.length })}
            value={matches.every(({ value }) => isChosen(value))}
            onChange={isOn =>
              onPickAll(
                matches.map(({ value }) => value),
                isOn,
              )
            }
          />
        )}
      </View>
      <DataList
        dense
        ref={keys.list}
        items={matches}
        error={loadError}
        onRefresh={onRetry}
        keyOf={choice => String(choice.value)}
        empty={{
          icon: Search,
          title: t(query ? 'noMatches' : 'nothingToChoose'),
        }}
        renderItem={({ value, label, detail, badges }) => (
          <Tappable
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen(value)}
            onPress={() => onPick(value)}
            style={[
              styles.choice,
              value === keys.active?.value && styles.active,
            ]}
          >
            <View style={styles.words}>
              <Txt tone={isChosen(value) ? 'good' : 'plain'}>{label}</Txt>
              {!!detail && (
                <Txt variant="caption" tone="muted">
                  {detail}
                </Txt>
              )}
              {badges && (
                <View style={styles.badges}>
                  <Badges badges={badges} />
                </View>
              )}
            </View>
            {isChosen(value) && (
              <Check
                size={iconSize.medium}
                color={colors.good.text}
                aria-hidden
              />
            )}
          </Tappable>
        )}
      />
      {multiple && (
        <PillButton label={t('done')} onPress={onClose} style={styles.done} />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  active: { backgroundColor: colors.good.tint, borderColor: colors.good.text },
  done: { margin: space.lg },
  words: { flex: 1 },
  badges: { paddingTop: space.xs },
}));
