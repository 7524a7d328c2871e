import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '@/components/ui/EmptyState';

interface NoMatchesProps {
  query: string;
}

/** The View keeps the message at the top of the list, where the keyboard does not cover it. */
export default function NoMatches({ query }: NoMatchesProps) {
  const { t } = useTranslation();

  return (
    <View>
      <EmptyState
        icon="magnify"
        title={t('search.noMatches')}
        message={t('search.noMatchesMessage', { query })}
      />
    </View>
  );
}
