import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/components/ui/InfoCard';

export function DisclaimerCard() {
  const { t } = useTranslation();
  return <InfoCard iconColor="caution" title={t('disclaimer.title')} body={t('disclaimer.body')} />;
}
