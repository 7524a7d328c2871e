import { useTranslation } from 'react-i18next';
import Badge from '@/components/ui/Badge';
import type { Series } from '@/types/api';

const COLORS_BY_STATUS = { published: 'success', draft: 'textSecondary' } as const;

export default function SeriesStatusBadge({ status }: Pick<Series, 'status'>) {
  const { t } = useTranslation();

  return <Badge label={t(`studio.seriesStatus.${status}`)} color={COLORS_BY_STATUS[status]} />;
}
