import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProfileRow, { PROFILE_ROW_HEIGHT } from '@/components/catalog/ProfileRow';
import AppText from '@/components/ui/AppText';
import MenuRow from '@/components/ui/MenuRow';
import PagedList from '@/components/ui/PagedList';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import SearchField from '@/components/ui/SearchField';
import SheetContent from '@/components/ui/SheetContent';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useProfileSearch } from '@/hooks/search/use-search-queries';
import { useDebouncedQuery } from '@/hooks/use-debounced-query';
import type { ProfileSummary } from '@/types/api';

export interface CreatorSearchProps {
  /** Listed while the search field is empty. */
  suggestions?: ProfileSummary[];
  onSelect: (creator: ProfileSummary) => void;
  /** Adds a row that selects the typed text as a name. */
  onSelectName?: (name: string) => void;
}

export default function CreatorSearch({
  suggestions = [],
  onSelect,
  onSelectName,
}: CreatorSearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useProfileSearch('creators', useDebouncedQuery(text));
  const name = text.trim();

  function renderCreator(creator: ProfileSummary) {
    return <ProfileRow profile={creator} onPress={() => onSelect(creator)} />;
  }

  function renderMessage(message: string) {
    return (
      <AppText variant="secondary" color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('studio.creatorSearch.placeholder')}
          autoFocus
        />
        {onSelectName && name !== '' && (
          <MenuRow
            icon="account-plus-outline"
            title={t('studio.creatorSearch.useName', { name })}
            description={t('studio.creatorSearch.useNameDescription')}
            onPress={() => onSelectName(name)}
          />
        )}
      </View>
      {name === '' ? (
        <SheetContent>
          {suggestions.map((creator) => (
            <View key={creator.id}>{renderCreator(creator)}</View>
          ))}
          {renderMessage(t(`studio.creatorSearch.${onSelectName ? 'promptWithName' : 'prompt'}`))}
        </SheetContent>
      ) : (
        <PagedList
          query={query}
          renderItem={renderCreator}
          skeleton={<RowListSkeleton rowCount={3} rowHeight={PROFILE_ROW_HEIGHT} />}
          emptyState={renderMessage(t('studio.creatorSearch.noMatches'))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  message: { padding: 24 },
});
