import { useCallback, useState } from 'react';
import { RefreshControl } from 'react-native';
import { AdSlot } from '@/components/dashboard/AdSlot';
import { DashboardBody } from '@/components/dashboard/DashboardBody';
import { DashboardHeader } from '@/components/dashboard/DashboardHeader';
import { DashboardSheet, type SheetName } from '@/components/dashboard/DashboardSheet';
import { Page } from '@/components/ui/Page';
import type { Gauge, Instrument } from '@/constants/instruments';
import { useRefresh } from '@/hooks/useRefresh';
import { useServices } from '@/hooks/useServices';
import { useIsProActive, useSetting } from '@/hooks/useStores';
import { useColors } from '@/hooks/useTheme';
import type { ScreenProps } from './routes';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const colors = useColors();
  const { AdBanner } = useServices();
  const isProActive = useIsProActive();
  const { refreshCloses } = useRefresh();
  const [disclaimerAcceptedAt] = useSetting('disclaimerAcceptedAt');
  const [sheetName, setSheetName] = useState<SheetName | null>(
    disclaimerAcceptedAt === null ? 'welcome' : null,
  );
  const [isPullPending, setIsPullPending] = useState(false);

  const openVerdict = useCallback(() => setSheetName('verdict'), []);
  const openDetail = useCallback(
    (gauge: Gauge, instrument: Instrument) => navigation.navigate('Detail', { gauge, instrument }),
    [navigation],
  );

  async function handlePull() {
    setIsPullPending(true);
    await refreshCloses();
    setIsPullPending(false);
  }

  return (
    <>
      <Page
        testID="dashboard"
        isCovered={sheetName !== null}
        header={<DashboardHeader onOpenSettings={() => setSheetName('settings')} />}
        footer={AdBanner && !isProActive && <AdSlot AdBanner={AdBanner} />}
        refreshControl={
          <RefreshControl
            refreshing={isPullPending}
            onRefresh={() => void handlePull()}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        <DashboardBody onOpenVerdict={openVerdict} onOpenDetail={openDetail} />
      </Page>
      {sheetName && <DashboardSheet name={sheetName} onChange={setSheetName} />}
    </>
  );
}
