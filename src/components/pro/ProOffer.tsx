import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/IconTile';
import { RADIUS } from '@/constants/layout';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useIsProActive } from '@/hooks/useStores';
import { PurchaseControls } from './PurchaseControls';

export function ProOffer() {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const isProActive = useIsProActive();

  useEffect(() => {
    if (isProActive) closeSheet();
  }, [isProActive, closeSheet]);

  return (
    <>
      <Hero
        image={<IconTile name="sparkles" size={72} radius={RADIUS.sheet} />}
        title={t('pro.title')}
        body={t('pro.body')}
      />
      <PurchaseControls />
      <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
    </>
  );
}
