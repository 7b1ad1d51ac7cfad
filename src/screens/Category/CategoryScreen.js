import Star from 'lucide-react-native/icons/star';
import { useMemo } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { PhraseGrid } from '../../components/speaker/PhraseGrid';
import { useAppState } from '../../context/useAppState';
import { filterByCategory, listPhrases } from '../../domain/phraseCatalog';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { strings } from '../../i18n/strings';

export function CategoryScreen({ category }) {
  const { content } = useFrameLayout();
  const customPhrases = useAppState(state => state.document.customPhrases);
  const phrases = useMemo(
    () => filterByCategory(listPhrases(customPhrases), category),
    [customPhrases, category],
  );

  if (phrases.length === 0) {
    return (
      <View style={content}>
        <EmptyState Icon={Star} {...strings.speaker.myPhrasesEmpty} />
      </View>
    );
  }
  return <PhraseGrid routeId={category} phrases={phrases} />;
}
