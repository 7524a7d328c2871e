import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SectionHeader from '@/components/ui/SectionHeader';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useClearHistory, useHistoryList } from '@/hooks/library/use-library-lists';
import LibraryList from './LibraryList';

export default function HistoryList() {
  const { t } = useTranslation();
  const list = useHistoryList();
  const requestHistoryDeletion = useClearHistory();
  const header = (
    <SectionHeader
      title={t('library.history.heading')}
      action={{ label: t('library.history.clear'), onPress: requestHistoryDeletion }}
      style={styles.header}
    />
  );

  return (
    <LibraryList listName="history" header={list.items?.length ? header : undefined} {...list} />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
});
