import type { ReactNode } from 'react';
import NotFoundState from '@/components/ui/NotFoundState';
import QueryFallback from '@/components/ui/QueryFallback';
import { useSeries } from '@/hooks/use-catalog-queries';

interface SeriesEditorGateProps {
  seriesId: string;
  skeleton: ReactNode;
  children: ReactNode;
}

/** Mounts `children` only for an editor of the series. Anyone can load its public episodes. */
export default function SeriesEditorGate({ seriesId, skeleton, children }: SeriesEditorGateProps) {
  const query = useSeries(seriesId);
  if (!query.data) return <QueryFallback query={query} skeleton={skeleton} />;
  return query.data.canEdit ? children : <NotFoundState />;
}
