import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useRestoreMutation } from '@/hooks/queries/useBillingQueries';
import { useIsProActive } from '@/hooks/useStores';
import { useColors } from '@/hooks/useTheme';

interface ProRowsProps {
  onOpenPro: () => void;
}

export function ProRows({ onOpenPro }: ProRowsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isProActive = useIsProActive();
  const restore = useRestoreMutation();
  return (
    <ListGroup>
      {isProActive ? (
        <ListRow
          icon="sparkles"
          title={t('pro.active')}
          subtitle={t('pro.activeBody')}
          trailing={<Icon name="checkmark-circle" size={22} color="positive" />}
        />
      ) : (
        <ListRow
          icon="sparkles"
          title={t('pro.upgrade')}
          subtitle={t('pro.oneTime')}
          hasChevron
          onPress={onOpenPro}
        />
      )}
      <ListRow
        icon="refresh"
        title={t('pro.restore')}
        aria-busy={restore.isPending}
        trailing={restore.isPending && <ActivityIndicator color={colors.accent} />}
        onPress={restore.startRequest}
      />
    </ListGroup>
  );
}
