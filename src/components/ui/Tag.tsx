import { StyleSheet } from 'react-native';
import { getTint, TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const colors = useColors();
  const { text, fill } = TONES[tone];
  return (
    <Row gap={SPACING.xs} style={[styles.tag, { backgroundColor: getTint(colors[fill]) }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="caption" weight="semibold" color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    justifyContent: 'center',
    minWidth: 32,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
});
