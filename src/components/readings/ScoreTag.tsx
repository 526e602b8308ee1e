import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { useLocale } from '@/hooks/useLocale';
import { getSignTone } from './appearance';

interface ScoreTagProps {
  /** Null for an unavailable gauge. */
  score: number | null;
}

export function ScoreTag({ score }: ScoreTagProps) {
  const { t } = useTranslation();
  const { formatSignedNumber } = useLocale();
  if (score === null) return <Tag label={t('states.unavailable')} />;
  return <Tag label={formatSignedNumber(score, 0)} tone={getSignTone(score)} />;
}
