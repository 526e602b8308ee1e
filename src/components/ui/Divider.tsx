import { View } from 'react-native';
import { BORDER_WIDTH } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: BORDER_WIDTH, backgroundColor: colors.border },
}));
