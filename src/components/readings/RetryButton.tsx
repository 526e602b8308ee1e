import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useRefresh } from '@/hooks/useRefresh';

interface RetryButtonProps {
  variant: 'primary' | 'inline';
}

export function RetryButton({ variant }: RetryButtonProps) {
  const { t } = useTranslation();
  const { isRefreshing, refreshCloses } = useRefresh();
  return (
    <Button
      variant={variant}
      label={t('common.retry')}
      isBusy={isRefreshing}
      onPress={() => void refreshCloses()}
    />
  );
}
