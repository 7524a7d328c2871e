import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import AppText from './AppText';
import Card from './Card';
import Touchable from './Touchable';

export interface ListRowProps {
  leading: ReactNode;
  title: string;
  titleColor?: ColorName;
  description: string;
  descriptionColor?: ColorName;
  /** A third line, such as a time. */
  footnote?: string;
  /** A badge or an icon. It is part of the row's touch target and label. */
  accessory?: ReactNode;
  /** A button. It is beside the row's touch target, so that screen readers reach it. */
  action?: ReactNode;
  onPress: () => void;
}

export default function ListRow({
  leading,
  title,
  titleColor,
  description,
  descriptionColor = 'textSecondary',
  footnote,
  accessory,
  action,
  onPress,
}: ListRowProps) {
  return (
    <Card style={styles.row}>
      <Touchable onPress={onPress} style={styles.target}>
        {leading}
        <View style={styles.text}>
          <AppText variant="secondaryStrong" color={titleColor} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={descriptionColor} numberOfLines={2}>
            {description}
          </AppText>
          {footnote !== undefined && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {footnote}
            </AppText>
          )}
        </View>
        {accessory}
      </Touchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 12 },
  text: { flex: 1, gap: 2, paddingVertical: 8 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: 8 },
});
