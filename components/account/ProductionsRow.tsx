import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CountBadge from '@/components/ui/CountBadge';
import MenuRow from '@/components/ui/MenuRow';
import { useMemberships } from '@/hooks/productions/use-memberships';

/** The badge counts the invites and join requests that wait for the creator's answer. */
export default function ProductionsRow() {
  const { t } = useTranslation();
  const { data: memberships = [] } = useMemberships();
  const productionNames = memberships
    .filter(({ status }) => status === 'active')
    .map(({ production }) => production.name);
  const inviteCount = memberships.filter(({ status }) => status === 'invited').length;
  const requestCount = memberships.reduce((sum, membership) => sum + membership.requestCount, 0);

  return (
    <MenuRow
      icon="account-group-outline"
      title={t('productions.title')}
      description={productionNames.join(' · ') || t('account.create.productionsDescription')}
      accessory={<CountBadge count={inviteCount + requestCount} />}
      onPress={() => router.push('/studio/productions')}
    />
  );
}
