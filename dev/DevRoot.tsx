import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { App } from '@/App';
import { launchStore } from './launches';
import { ScenarioBar } from './panel/ScenarioBar';
import { PreviewFrame } from './preview/PreviewFrame';

export function DevRoot() {
  const { id, services } = useStore(launchStore);
  return (
    <SafeAreaProvider>
      <ScenarioBar />
      <PreviewFrame>
        <App key={id} services={services} />
      </PreviewFrame>
    </SafeAreaProvider>
  );
}
