import { StyleSheet } from 'react-native';
import { getTint, TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface NoticeProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export function Notice({ icon, text, tone = 'caution' }: NoticeProps) {
  const colors = useColors();
  return (
    <Row
      accessible
      aria-live="polite"
      style={[styles.notice, { backgroundColor: getTint(colors[TONES[tone].fill]) }]}
    >
      <Icon name={icon} color={TONES[tone].text} />
      <AppText variant="label" weight="medium" color={TONES[tone].text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.control },
});
