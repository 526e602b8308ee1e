import { useState } from 'react';
import { Pressable, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { isLive } from '../devServices';
import { panelStyles } from './panelStyles';
import { ScenarioPanel } from './ScenarioPanel';

/** The bar and its panel take their own space above the app, and cover nothing. */
export function ScenarioBar() {
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Pressable
        testID="scenario-bar"
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[panelStyles.bar, { paddingTop: insets.top + SPACING.xs }]}
      >
        <Text style={panelStyles.barText}>
          {isLive ? 'Live endpoint' : 'Sample data'} · {isExpanded ? 'hide' : 'show'} scenarios
        </Text>
      </Pressable>
      {isExpanded && <ScenarioPanel />}
    </>
  );
}
