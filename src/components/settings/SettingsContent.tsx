import { useTranslation } from 'react-i18next';
import { ProRows } from '@/components/pro/ProRows';
import { Caption } from '@/components/ui/Caption';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { APP_NAME } from '@/constants/identity';
import { useServices } from '@/hooks/useServices';
import { DisclaimerCard } from './DisclaimerCard';
import { LanguageControl } from './LanguageControl';
import { ThemeControl } from './ThemeControl';

interface SettingsContentProps {
  onOpenPro: () => void;
  onOpenNotes: () => void;
}

export function SettingsContent({ onOpenPro, onOpenNotes }: SettingsContentProps) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <>
      <SheetHeader title={t('settings.title')} />
      <ThemeControl />
      <LanguageControl />
      <ProRows onOpenPro={onOpenPro} />
      <ListGroup>
        <ListRow
          icon="server"
          title={t('notes.title')}
          subtitle={t('notes.closesTitle')}
          hasChevron
          onPress={onOpenNotes}
        />
      </ListGroup>
      <DisclaimerCard />
      <Caption align="center">{`${APP_NAME} ${appVersion}`}</Caption>
    </>
  );
}
