import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';

interface IdentityCardProps {
  profile: ComponentProps<typeof Avatar>['profile'];
  description: string;
  onPress: () => void;
}

/** The user, creator or production that a screen belongs to. */
export default function IdentityCard({ profile, description, onPress }: IdentityCardProps) {
  return (
    <Card>
      <Touchable onPress={onPress} style={styles.target}>
        <Avatar profile={profile} size={56} />
        <View style={styles.text}>
          <AppText variant="section" numberOfLines={2}>
            {profile.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {description}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  text: { flex: 1 },
});
