import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Page } from './Page';
import { StateMessage } from './StateMessage';

interface CrashMessageProps {
  onRetry: () => void;
}

export function CrashMessage({ onRetry }: CrashMessageProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <StateMessage
        icon="warning"
        title={t('states.crashTitle')}
        body={t('states.crashBody')}
        action={<Button label={t('common.retry')} onPress={onRetry} />}
      />
    </Page>
  );
}
