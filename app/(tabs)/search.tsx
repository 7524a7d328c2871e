import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DiscoveryContent from '@/components/search/DiscoveryContent';
import ProfileResults from '@/components/search/ProfileResults';
import SeriesResults from '@/components/search/SeriesResults';
import Screen from '@/components/ui/Screen';
import SearchField from '@/components/ui/SearchField';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useSearchText } from '@/hooks/search/use-search-text';
import { useDebouncedQuery } from '@/hooks/use-debounced-query';
import { SEARCH_TYPES, type SearchType } from '@/services/search-api';

export default function SearchScreen() {
  const { t } = useTranslation();
  const { text, setText, submitText } = useSearchText();
  const [type, setType] = useState<SearchType>('series');
  const query = useDebouncedQuery(text);
  const isSearching = text.trim() !== '';

  // The keys start each result list at the top.
  function renderResults() {
    if (type === 'series') return <SeriesResults key={query} query={query} />;
    return <ProfileResults key={`${type}:${query}`} type={type} query={query} />;
  }

  return (
    <Screen>
      <View style={styles.controls}>
        <SearchField
          value={text}
          placeholder={t('search.placeholder')}
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
        {isSearching && (
          <SegmentedControl
            values={SEARCH_TYPES}
            selectedValue={type}
            getLabel={(value) => t(`search.types.${value}`)}
            onChange={setType}
          />
        )}
      </View>
      {isSearching ? renderResults() : <DiscoveryContent onSelectRecentSearch={setText} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 6 },
});
