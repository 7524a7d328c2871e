import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  inviteCreator,
  joinProduction,
  removeMember,
  transferOwnership,
} from '@/services/production-api';
import { showToast } from '@/services/toast';

const REQUESTS_BY_ACTION = {
  request: joinProduction,
  withdraw: removeMember,
  accept: joinProduction,
  decline: removeMember,
  leave: removeMember,
  invite: inviteCreator,
  cancelInvite: removeMember,
  approve: inviteCreator,
  reject: removeMember,
  remove: removeMember,
  transfer: transferOwnership,
};

export type MembershipAction = keyof typeof REQUESTS_BY_ACTION;

interface MembershipChange {
  action: MembershipAction;
  creatorId: string;
}

/** A mutation that changes one creator's membership, and shows the result in a toast. */
export function useMembershipChange(productionId: string) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: ({ action, creatorId }: MembershipChange) =>
      REQUESTS_BY_ACTION[action](productionId, creatorId),
    onSuccess: (_, { action }) => showToast(t(`productions.results.${action}`)),
  });
}
