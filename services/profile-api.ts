import { api, getBody } from './api-client';

export function getCreator(creatorId: string) {
  return api.GET('/creators/{creatorId}', { params: { path: { creatorId } } }).then(getBody);
}

export function getProduction(productionId: string) {
  return api
    .GET('/productions/{productionId}', { params: { path: { productionId } } })
    .then(getBody);
}
