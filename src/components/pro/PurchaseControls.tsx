import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { RADIUS } from '@/constants/layout';
import { usePriceQuery, usePurchaseMutation } from '@/hooks/queries/useBillingQueries';

/** The price and Buy, or the state that replaces them. */
export function PurchaseControls() {
  const { t } = useTranslation();
  const { data: priceResult, isError, isFetching, refetch } = usePriceQuery();
  const purchase = usePurchaseMutation();
  const productProps = {
    icon: 'pricetag',
    title: t('pro.product'),
    subtitle: t('pro.oneTime'),
  } as const;

  if (isError && !isFetching) {
    return (
      <>
        <Notice icon="cloud-offline" text={t('pro.unreachable')} />
        <Button label={t('common.retry')} onPress={() => void refetch()} />
      </>
    );
  }
  if (isError || !priceResult) {
    return (
      <Skeleton label={t('pro.priceLoading')}>
        <ListGroup>
          <ListRow {...productProps} trailing={<SkeletonBlock width={60} height={24} />} />
        </ListGroup>
        <SkeletonBlock height={48} radius={RADIUS.control} />
      </Skeleton>
    );
  }
  if (priceResult.status === 'unavailable') {
    return <Notice icon="information-circle" tone="neutral" text={t('pro.unavailable')} />;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          {...productProps}
          aria-valuetext={priceResult.price}
          trailing={<AppText variant="title">{priceResult.price}</AppText>}
        />
      </ListGroup>
      <Button
        label={t(purchase.isPending ? 'pro.buying' : 'pro.buy')}
        isBusy={purchase.isPending}
        onPress={purchase.startRequest}
      />
    </>
  );
}
