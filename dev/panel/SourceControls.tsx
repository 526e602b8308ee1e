import { useStore } from 'zustand';
import { INSTRUMENTS } from '@/constants/instruments';
import { GRADES } from '@/constants/rules';
import { createRecord } from '@/lib/collections';
import { refreshCloses, relaunchApp, relaunchWithEmptyCache } from '../launches';
import type { Scenario } from '../scenario';
import { scenarioStore } from '../scenarioStore';
import { ACCEPTANCE_PRESETS } from './acceptancePresets';
import { OptionGroup } from './OptionGroup';

const FIXTURE_OPTIONS = {
  ...createRecord(GRADES, (grade) => grade),
  'Overbought, rising 10Y': 'overbought',
  '100 sessions': 'partialHistory',
  '40 sessions': 'shortHistory',
  'Constant series': 'constant',
} as const;

const FAULT_OPTIONS = {
  Fresh: 'none',
  '2 sessions old': 'stale',
  '7 sessions old': 'tooOld',
  Timeout: 'timeout',
  Refusal: 'refusal',
} as const;

const TARGET_OPTIONS = {
  'All symbols': 'all',
  'Both yields': 'yields',
  ...createRecord(INSTRUMENTS, (instrument) => instrument),
} as const;

function applyFault(changes: Partial<Scenario>) {
  scenarioStore.setState(changes);
  // The app refuses a series that is too old while it has a usable cache.
  if (scenarioStore.getState().sourceFault === 'tooOld') relaunchWithEmptyCache({});
  else refreshCloses();
}

export function SourceControls() {
  const scenario = useStore(scenarioStore);
  return (
    <>
      <OptionGroup
        title="Fixture"
        options={FIXTURE_OPTIONS}
        selectedValue={scenario.fixture}
        onSelect={(fixture) => relaunchWithEmptyCache({ fixture })}
      />
      <OptionGroup
        title="Acceptance check"
        options={ACCEPTANCE_PRESETS}
        onSelect={(applyPreset) => applyPreset()}
      />
      <OptionGroup
        title="Source"
        options={FAULT_OPTIONS}
        selectedValue={scenario.sourceFault}
        onSelect={(sourceFault) => applyFault({ sourceFault })}
      />
      <OptionGroup
        title="Applies to"
        options={TARGET_OPTIONS}
        selectedValue={scenario.faultTarget}
        onSelect={(faultTarget) => applyFault({ faultTarget })}
      />
      <OptionGroup
        title="Network"
        options={{ Online: true, 'Airplane mode': false }}
        selectedValue={scenario.isOnline}
        onSelect={(isOnline) => scenarioStore.setState({ isOnline })}
      />
      <OptionGroup
        title="Endpoint"
        options={{ Configured: true, Missing: false }}
        selectedValue={scenario.hasEndpoint}
        onSelect={(hasEndpoint) => {
          scenarioStore.setState({ hasEndpoint });
          relaunchApp();
        }}
      />
    </>
  );
}
