import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { RADIUS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface VideoCardProps {
  /** The content of the 9:16 frame: an image or an icon. */
  frame: ReactNode;
  title: string;
  titleColor?: ColorName;
  caption?: string;
  /** An IconButton beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** The layout that every state of the episode's video shares. */
export default function VideoCard({
  frame,
  title,
  titleColor,
  caption,
  action,
  children,
}: VideoCardProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.frame, { backgroundColor: colors.surfaceRaised }]}>{frame}</View>
      <View style={styles.details}>
        <View style={styles.header}>
          <View style={styles.heading}>
            <AppText variant="secondaryStrong" color={titleColor} numberOfLines={2}>
              {title}
            </AppText>
            {caption ? (
              <AppText variant="caption" color="textSecondary">
                {caption}
              </AppText>
            ) : null}
          </View>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 16, padding: 12 },
  frame: {
    width: 108,
    minHeight: 192,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  details: { flex: 1, justifyContent: 'space-between', gap: 10 },
  header: { flexDirection: 'row' },
  heading: { flex: 1, paddingTop: 2 },
  action: { marginTop: -10, marginRight: -10 },
});
