import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PROFILE_ROW_HEIGHT } from '@/components/catalog/ProfileRow';
import ProductionManager from '@/components/productions/ProductionManager';
import CreatorGate from '@/components/studio/CreatorGate';
import PullToRefresh from '@/components/ui/PullToRefresh';
import QueryContent from '@/components/ui/QueryContent';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import ScrollContent from '@/components/ui/ScrollContent';
import { useProduction } from '@/hooks/use-catalog-queries';

export default function ProductionManagerScreen() {
  const { t } = useTranslation();
  const { productionId } = useLocalSearchParams<{ productionId: string }>();
  const query = useProduction(productionId);
  const skeleton = (
    <ScrollContent>
      <RowListSkeleton rowCount={4} rowHeight={PROFILE_ROW_HEIGHT} />
    </ScrollContent>
  );

  return (
    <Screen>
      <ScreenHeader title={t('productions.manage')} />
      <CreatorGate>
        <QueryContent query={query} skeleton={skeleton}>
          {(production) => (
            <ScrollContent
              keyboardShouldPersistTaps="handled"
              refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            >
              <ProductionManager production={production} />
            </ScrollContent>
          )}
        </QueryContent>
      </CreatorGate>
    </Screen>
  );
}
