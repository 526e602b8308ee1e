import { createMMKV } from 'react-native-mmkv';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_SCENARIO, type Scenario } from './scenario';

const storage = createMMKV({ id: 'afterbell-scenario' });
const savedScenario = JSON.parse(storage.getString('scenario') ?? '{}') as Partial<Scenario>;

/** Survives a reload, and is stored apart from the app's records. */
export const scenarioStore = createStore<Scenario>(() => ({
  ...DEFAULT_SCENARIO,
  ...savedScenario,
}));

scenarioStore.subscribe((scenario) => storage.set('scenario', JSON.stringify(scenario)));
