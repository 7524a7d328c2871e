export const createTarget = (profile) => ({ targetType: profile.type, targetId: profile.id });

export const sendBlock = (user, profile) => user.client.post('/blocks').send(createTarget(profile));

export const sendUnblock = (user, profile) =>
  user.client.delete('/blocks').query(createTarget(profile));
