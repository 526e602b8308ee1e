import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface InfoCardProps {
  title: string;
  body: string;
  icon?: IconName;
  iconColor?: ColorName;
}

export function InfoCard({
  title,
  body,
  icon = 'information-circle',
  iconColor = 'accent',
}: InfoCardProps) {
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name={icon} color={iconColor} />
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
      </Row>
      <AppText variant="label" color="textSecondary">
        {body}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
