import type { ProfileSummary } from '@/types/api';
import { api, getBody } from './api-client';

export function listOwnedSeries(
  { type, id }: Pick<ProfileSummary, 'type' | 'id'>,
  cursor?: string,
) {
  const query = { cursor };
  const response =
    type === 'creator'
      ? api.GET('/creators/{creatorId}/series', { params: { path: { creatorId: id }, query } })
      : api.GET('/productions/{productionId}/series', {
          params: { path: { productionId: id }, query },
        });
  return response.then(getBody);
}

export function listCreditedSeries(creatorId: string, cursor?: string) {
  return api
    .GET('/creators/{creatorId}/credited-series', {
      params: { path: { creatorId }, query: { cursor } },
    })
    .then(getBody);
}

/** Turns the user's credits in the series into free text. */
export async function unlinkCredits(seriesId: string): Promise<void> {
  await api.DELETE('/series/{seriesId}/credits/me', { params: { path: { seriesId } } });
}
