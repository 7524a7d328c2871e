import Icon from './Icon';
import MenuRow, { type MenuRowProps } from './MenuRow';

interface RadioRowProps extends Pick<MenuRowProps, 'title' | 'description' | 'icon' | 'onPress'> {
  isSelected: boolean;
}

export default function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <MenuRow
      role="radio"
      isChecked={isSelected}
      hasChevron={false}
      accessory={
        isSelected ? (
          <Icon name="radiobox-marked" color="accentText" />
        ) : (
          <Icon name="radiobox-blank" color="textSecondary" />
        )
      }
      {...rowProps}
    />
  );
}
