import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentSource } from '../../domain/article';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LinkRow } from './LinkRow';

export function SourceList({
  sources,
}: {
  sources: readonly ContentSource[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (sources.length === 0) {
    return null;
  }
  return (
    <Card title={t('science.content.sources')}>
      {sources.map(({ title, publisher, url }, index) => (
        <LinkRow key={index} url={url}>
          <AppText variant="detail">{title}</AppText>
          <AppText variant="caption" isMuted>
            {publisher}
          </AppText>
        </LinkRow>
      ))}
    </Card>
  );
}
