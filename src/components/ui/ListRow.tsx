import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { SPACING } from '@/constants/layout';
import { joinLabel } from '@/lib/i18n/joinText';
import { AccessoryRow } from './AccessoryRow';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

/** One screen reader element. It is a button when it has `onPress`. */
export function ListRow({
  icon,
  title,
  subtitle,
  trailing,
  hasChevron,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const rowProps = {
    'aria-label': joinLabel([title, subtitle]),
    ...accessibilityProps,
    style: styles.row,
  };
  const content = (
    <AccessoryRow
      leading={icon && <IconTile name={icon} size={32} />}
      title={title}
      subtitle={subtitle}
      trailing={trailing}
      hasChevron={hasChevron}
    />
  );
  return onPress ? (
    <Touchable {...rowProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: 56, paddingVertical: SPACING.sm },
});
