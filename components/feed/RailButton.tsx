import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon, { type IconName } from '@/components/ui/Icon';
import Touchable, { type TouchableProps } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';

export const RAIL_WIDTH = 72;
export const RAIL_ICON_SIZE = 32;

interface RailButtonProps extends TouchableProps {
  icon: IconName | ReactElement;
  caption: string;
}

export default function RailButton({ icon, caption, ...touchableProps }: RailButtonProps) {
  return (
    <Touchable aria-label={caption} style={styles.button} {...touchableProps}>
      {typeof icon === 'string' ? <Icon name={icon} size={RAIL_ICON_SIZE} /> : icon}
      <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: RAIL_WIDTH,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
});
