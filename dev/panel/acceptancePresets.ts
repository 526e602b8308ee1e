import { relaunchApp, relaunchWithEmptyCache, resetStorage } from '../launches';
import { DEFAULT_SCENARIO, type Scenario } from '../scenario';
import { scenarioStore } from '../scenarioStore';

function applyScenario(changes: Partial<Scenario> = {}) {
  const { fixedInstant, latencyMs } = scenarioStore.getState();
  relaunchWithEmptyCache({ ...DEFAULT_SCENARIO, fixedInstant, latencyMs, ...changes });
}

/** Each preset sets up the starting state of one acceptance check. */
export const ACCEPTANCE_PRESETS: Record<string, () => void> = {
  '1 Fresh install': () => {
    applyScenario();
    resetStorage();
  },
  '2 Lights': () => applyScenario({ fixture: 'lights' }),
  '3 Narrow': () => applyScenario({ fixture: 'narrowBreadth' }),
  '4 Cuts': () => applyScenario({ fixture: 'twoYearCuts' }),
  '5 Falling 10Y': () => applyScenario({ fixture: 'tenYearFalling' }),
  '6 Old cross': () => applyScenario({ fixture: 'oldCross' }),
  '7 Yields blocked': () => applyScenario({ sourceFault: 'refusal', faultTarget: 'yields' }),
  '8 Fallback': () => applyScenario({ sourceFault: 'refusal', faultTarget: '2Y' }),
  '9 Offline relaunch': () => {
    scenarioStore.setState({ isOnline: false });
    relaunchApp();
  },
  '10–12 Free user': () => applyScenario(),
};
