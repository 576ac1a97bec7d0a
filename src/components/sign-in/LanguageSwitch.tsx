import Languages from 'lucide-react-native/icons/languages';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { preferences } from '../../redux/preferences';
import { useStoreDispatch, useStoreSelector } from '../../redux/store';
import { PillButton } from '../buttons/PillButton';

/** Offers the other language, for someone who cannot reach Profile yet. */
export function LanguageSwitch() {
  const dispatch = useStoreDispatch();
  const other = useStoreSelector(state =>
    state.preferences.language === 'en' ? 'fil' : 'en',
  );
  return (
    <PillButton
      variant="quiet"
      icon={Languages}
      label={LANGUAGE_NAMES[other]}
      onPress={() => dispatch(preferences.actions.languageChosen(other))}
    />
  );
}
