import { FLAG_KINDS } from '@guard/core/schemas/flagKinds';
import { FLAG_STATES, flagListQuery } from '@guard/core/schemas/flag';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EVERY_POST, usePostChoices } from '../../hooks/usePostChoices';
import { rememberedChoice } from '../../services/session/rememberedChoice';
import { iconSize, radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { PickerSheet, type PickerChoices } from '../inputs/PickerSheet';
import { Row } from '../layout/Stack';
import { Txt } from '../text/Txt';

export const UNRESOLVED = { state: 'unresolved' } as const;

export const flagFilter = rememberedChoice(
  'flagFilter',
  flagListQuery.pick({ state: true, kind: true, postId: true }),
  UNRESOLVED,
);
type FlagFilter = ReturnType<typeof flagFilter.get>;

interface Props {
  filter: FlagFilter;
  onChange: (filter: FlagFilter) => void;
}

export function FlagFilters({ filter, onChange }: Props) {
  const { t } = useTranslation('flags');
  const posts = usePostChoices(EVERY_POST);
  return (
    <Row wrap>
      <Filter
        name={t('filter.state')}
        all={t('filter.anyState')}
        choices={(['unresolved', ...FLAG_STATES] as const).map(value => ({
          value,
          label: t(`state.${value}`),
        }))}
        value={filter.state}
        onChange={state => onChange({ ...filter, state })}
      />
      <Filter
        name={t('filter.kind')}
        all={t('filter.anyKind')}
        choices={FLAG_KINDS.map(value => ({
          value,
          label: t(`kind.${value}`),
        }))}
        value={filter.kind}
        onChange={kind => onChange({ ...filter, kind })}
      />
      <Filter
        name={t('filter.post')}
        all={t('filter.anyPost')}
        {...posts}
        value={filter.postId}
        onChange={postId => onChange({ ...filter, postId })}
      />
    </Row>
  );
}

interface FilterProps<Value> extends PickerChoices<Value> {
  name: string;
  /** What choosing nothing is called. */
  all: string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function Filter<Value>({
  name,
  all,
  choices,
  value,
  onChange,
  ...loading
}: FilterProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const chosen = choices?.find(choice => choice.value === value)?.label;
  return (
    <>
      <Tappable
        aria-label={`${name}: ${chosen ?? all}`}
        onPress={() => setOpen(true)}
        style={[styles.chip, !!chosen && styles.narrowing]}
      >
        <Txt
          variant="label"
          tone={chosen ? 'good' : 'plain'}
          numberOfLines={1}
          style={styles.name}
        >
          {chosen ?? name}
        </Txt>
        <ChevronDown
          size={iconSize.small}
          color={chosen ? colors.good.text : colors.muted}
          aria-hidden
        />
      </Tappable>
      {isOpen && (
        <PickerSheet<Value | undefined>
          {...loading}
          title={name}
          choices={choices && [{ value: undefined, label: all }, ...choices]}
          isChosen={each => each === value}
          onPick={picked => {
            setOpen(false);
            onChange(picked);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  narrowing: { backgroundColor: colors.good.tint },
  name: { flexShrink: 1 },
}));
