import { ROLES } from './scenario.ts';

// The expected status of each request in valid-requests.ts, by role. `operation:target` sends the
// request to another series or episode of the scenario.
const TABLE = `
  operation                     signedOut viewer creator invited member  owner moderator

  getHealth                           200    200     200     200    200    200       200
  sendSignInCode                      204    204     204     204    204    204       204
  verifySignInCode                    200    200     200     200    200    200       200
  signOut                             401    204     204     204    204    204       204
  getCurrentUser                      401    200     200     200    200    200       200
  updateCurrentUser                   401    200     200     200    200    200       200
  deleteCurrentUser                   401    204     204     204    204    204       204

  getFeed                             200    200     200     200    200    200       200
  searchCatalog                       200    200     200     200    200    200       200
  getDiscovery                        200    200     200     200    200    200       200
  listDiscoverySeries                 200    200     200     200    200    200       200
  listSeriesByTag                     200    200     200     200    200    200       200

  addLike                             401    200     200     200    200    200       200
  removeLike                          401    200     200     200    200    200       200
  addFavorite                         401    200     200     200    200    200       200
  removeFavorite                      401    200     200     200    200    200       200
  addFollow                           401    200     200     200    200    200       200
  removeFollow                        401    200     200     200    200    200       200
  listFollows                         401    200     200     200    200    200       200
  listLibraryItems                    401    200     200     200    200    200       200
  recordWatchEvent                    401    204     204     204    204    204       204
  getWatchTime                        401    200     200     200    200    200       200
  removeHistoryEntry                  401    204     204     204    204    204       204
  clearHistory                        401    204     204     204    204    204       204
  listNotifications                   401    200     200     200    200    200       200
  countUnreadNotifications            401    200     200     200    200    200       200
  markNotificationsRead               401    204     204     204    204    204       204

  registerCreator                     401    201     409     409    409    409       201
  getCreator                          200    200     200     200    200    200       200
  updateCreator                       401    403     403     403    403    200       403
  listCreatorSeries                   200    200     200     200    200    200       200
  listCreditedSeries                  200    200     200     200    200    200       200

  createProduction                    401    403     201     201    201    201       403
  getProduction                       200    200     200     200    200    200       200
  listProductionSeries                200    200     200     200    200    200       200
  listMemberships                     401    403     200     200    200    200       403
  updateProduction                    401    403     403     403    403    200       403
  deleteProduction                    401    403     403     403    403    409       403
  inviteCreator                       401    403     403     403    403    204       403
  joinProduction                      401    403     204     204    204    204       403
  removeMember                        401    403     403     403    403    204       403
  transferOwnership                   401    403     403     403    403    204       403

  getSeries                           200    200     200     200    200    200       200
  getSeries:draftSeries               404    404     404     404    200    200       404
  listSeriesEpisodes                  200    200     200     200    200    200       200
  listSeriesEpisodes:draftSeries      404    404     404     404    200    200       404
  listRelatedSeries                   200    200     200     200    200    200       200
  listRelatedSeries:draftSeries       404    404     404     404    200    200       404
  createSeries                        401    403     403     403    201    201       403
  updateSeries                        401    403     403     403    200    200       403
  updateSeries:draftSeries            401    403     404     404    200    200       403
  deleteSeries                        401    403     403     403    403    204       403
  deleteSeries:draftSeries            401    403     404     404    204    204       403
  unlinkCredits                       401    403     404     204    404    404       403
  listStudioSeries                    401    403     200     200    200    200       403
  listStudioEpisodes                  401    403     403     403    200    200       403
  getStudioAnalytics                  401    403     200     200    200    200       403
  getSeriesAnalytics                  401    403     403     403    200    200       403

  getEpisode                          200    200     200     200    200    200       200
  getEpisode:readyEpisode             404    404     404     404    200    200       404
  getEpisode:hiddenEpisode            404    404     404     404    200    200       200
  createEpisode                       401    403     403     403    201    201       403
  updateEpisode                       401    403     403     403    200    200       403
  deleteEpisode                       401    403     403     403    403    204       403
  deleteEpisode:readyEpisode          401    403     404     404    204    204       403
  publishEpisode                      401    403     404     404    200    200       403
  scheduleEpisode                     401    403     404     404    200    200       403
  cancelEpisodeSchedule               401    403     404     404    200    200       403

  startUpload                         401    403     404     404    200    200       403
  appendChunk                         401    403     404     404    204    204       403
  getUploadOffset                     401    403     404     404    204    204       403
  uploadImage                         401    201     201     201    201    201       201
  getMedia                            200    200     200     200    200    200       200
  getMedia:publicEpisode              200    200     200     200    200    200       200
  getMedia:readyEpisode               404    404     404     404    404    404       404
  getMedia:hiddenEpisode              404    404     404     404    404    404       404
  getSubtitleTrack                    200    200     200     200    200    200       200
  getSubtitleTrack:readyEpisode       404    404     404     404    200    200       404
  getSubtitleTrack:hiddenEpisode      404    404     404     404    200    200       200
  saveSubtitleTrack                   401    403     403     403    200    200       403
  deleteSubtitleTrack                 401    403     403     403    204    204       403

  reportEpisode                       204    204     204     204    204    204       204
  listModerationCases                 401    403     403     403    403    403       200
  recordModerationDecision            401    403     403     403    403    403       204
  blockProfile                        401    204     204     204    204    204       204
  unblockProfile                      401    204     204     204    204    204       204
  listBlockedProfiles                 401    200     200     200    200    200       200

  getEpisodeSharePage                 200    200     200     200    200    200       200
  getEpisodeSharePage:hiddenEpisode   404    404     404     404    404    404       404
  getSeriesSharePage                  200    200     200     200    200    200       200
  getSeriesSharePage:draftSeries      404    404     404     404    404    404       404
`;

function parseRow(line) {
  const [name, ...cells] = line.trim().split(/ +/);
  const [operationId, target] = name.split(':');
  const statusByRole = Object.fromEntries(ROLES.map((role, index) => [role, Number(cells[index])]));
  return { name, operationId, target, statusByRole };
}

export const ACCESS_ROWS = TABLE.trim().split(/\n+/).slice(1).map(parseRow);

/** The first signed-in role that the operation does not refuse. */
export function findAuthorizedRole(operationId) {
  const { statusByRole } = ACCESS_ROWS.find(({ name }) => name === operationId);
  return ROLES.find((role) => role !== 'signedOut' && ![403, 404].includes(statusByRole[role]));
}
