import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { isLive } from '../devServices';
import { refreshCloses, relaunchApp, resetStorage } from '../launches';
import type { Scenario } from '../scenario';
import { scenarioStore } from '../scenarioStore';
import { ClockControl } from './ClockControl';
import { OptionGroup } from './OptionGroup';
import { panelStyles } from './panelStyles';
import { SourceControls } from './SourceControls';

const ACTIONS = { Refresh: refreshCloses, Relaunch: relaunchApp, 'Reset storage': resetStorage };

const BILLING_OPTIONS = {
  Succeeds: 'succeed',
  Cancels: 'cancel',
  Declines: 'fail',
  Refunds: 'refund',
  Unreachable: 'unreachable',
  'As in release': 'unavailable',
} as const;

/** Relaunches, because the app verifies its Entitlement at launch. */
function applyBilling(billing: Scenario['billing']) {
  scenarioStore.setState({ billing });
  relaunchApp();
}

export function ScenarioPanel() {
  const scenario = useStore(scenarioStore);
  return (
    <ScrollView style={panelStyles.panel} contentContainerStyle={panelStyles.panelContent}>
      <OptionGroup title="Actions" options={ACTIONS} onSelect={(runAction) => runAction()} />
      {!isLive && <SourceControls />}
      <ClockControl />
      <OptionGroup
        title="Store"
        options={BILLING_OPTIONS}
        selectedValue={scenario.billing}
        onSelect={applyBilling}
      />
      <OptionGroup
        title="Ad"
        options={{ Placeholder: 'placeholder', Fails: 'fail', Throws: 'throw' }}
        selectedValue={scenario.ad}
        onSelect={(ad) => scenarioStore.setState({ ad })}
      />
    </ScrollView>
  );
}
