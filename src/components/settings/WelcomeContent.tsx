import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Logo } from '@/components/ui/Logo';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useStores';
import { DisclaimerCard } from './DisclaimerCard';
import { LanguageControl } from './LanguageControl';
import { ThemeControl } from './ThemeControl';

/** The Settings sheet at first launch. */
export function WelcomeContent() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const closeSheet = useCloseSheet();
  const [, saveAcceptedAt] = useSetting('disclaimerAcceptedAt');

  function acceptDisclaimer() {
    saveAcceptedAt(clock.getTime());
    closeSheet();
  }

  return (
    <>
      <Hero image={<Logo size={64} />} title={t('welcome.title')} body={t('welcome.body')} />
      <ThemeControl />
      <LanguageControl />
      <DisclaimerCard />
      <Button label={t('welcome.accept')} onPress={acceptDisclaimer} />
    </>
  );
}
