import { View } from 'react-native';
import { getTint } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  size?: number;
  radius?: number;
}

export function IconTile({ name, size = 36, radius = RADIUS.tile }: IconTileProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: radius }]}>
      <Icon name={name} size={Math.round(size * 0.54)} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: getTint(colors.accent) },
}));
