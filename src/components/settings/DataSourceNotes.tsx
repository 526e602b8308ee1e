import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { InfoCard } from '@/components/ui/InfoCard';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useStores';
import { SourceList } from './SourceList';

interface DataSourceNotesProps {
  onBack: () => void;
}

export function DataSourceNotes({ onBack }: DataSourceNotesProps) {
  const { t } = useTranslation();
  const { dataSourceNotesUrl, fallback } = useServices().config;
  const showToast = useShowToast();

  function openLink(url: string) {
    openBrowserAsync(url).catch(() =>
      showToast({ messageKey: 'notes.linkFailed', tone: 'negative' }),
    );
  }

  return (
    <>
      <SheetHeader title={t('notes.title')} onBack={onBack} />
      <SourceList />
      <InfoCard icon="calendar" title={t('notes.closesTitle')} body={t('notes.closesBody')} />
      <InfoCard
        icon="time"
        iconColor="caution"
        title={t('states.stale')}
        body={t('notes.staleBody')}
      />
      <InfoCard
        icon="unlink"
        iconColor="textSecondary"
        title={t('states.unavailable')}
        body={t('notes.unavailableBody')}
      />
      <InfoCard
        icon="swap-horizontal"
        iconColor="caution"
        title={t('twoYear.fallback')}
        body={t('notes.fallbackBody', { name: fallback.name })}
      />
      <InfoCard title="QQEW" body={t('notes.qqewBody')} />
      {dataSourceNotesUrl !== null && (
        <Button label={t('notes.link')} onPress={() => openLink(dataSourceNotesUrl)} />
      )}
    </>
  );
}
