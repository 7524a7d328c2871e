export const postSeries = (caller, values = {}) =>
  caller.client.post('/series').send({ title: 'Night Train', synopsis: '', tags: [], ...values });

export const patchSeries = (caller, series, changes) =>
  caller.client.patch(`/series/${series.id}`).send(changes);
