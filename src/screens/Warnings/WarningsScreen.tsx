import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { ListScreen } from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { useCheckProblem } from '../../components/warnings/useCheckProblem';
import { WarningCheckNote } from '../../components/warnings/WarningCheckNote';
import { WarningRow } from '../../components/warnings/WarningRow';
import { formatTownship, getTownship } from '../../domain/townships';
import { listAffectedPlaceNames } from '../../domain/warningDelivery';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useStores } from '../../hooks/useStores';
import { useWarningFormatter } from '../../hooks/useWarningFormatter';
import type { ScreenProps } from '../../navigation/routes';

type ListItem =
  | { type: 'section' | 'empty'; id: string; text: string }
  | { type: 'warning'; id: string; row: ComponentProps<typeof WarningRow> };

/** The township's warnings, then those of saved places, then the rest; each appears once. */
function useListItems(townshipCode: string | undefined): ListItem[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock, warnings, watchedPlaces } = useStores();
  const { formatShortList } = useWarningFormatter();
  if (warnings.active.length === 0) {
    return [];
  }

  const township = townshipCode ? getTownship(townshipCode) : null;
  const local: ListItem[] = [];
  const saved: ListItem[] = [];
  const others: ListItem[] = [];
  for (const warning of warnings.active) {
    const item = { type: 'warning', id: warning.id } as const;
    const names = listAffectedPlaceNames(warning, watchedPlaces, clock.now);
    if (township && warning.townshipCodes.includes(township.code)) {
      local.push({ ...item, row: { warning } });
    } else if (names.length > 0) {
      const placeLabel = formatShortList(names);
      saved.push({ ...item, row: { warning, placeLabel } });
    } else {
      others.push({ ...item, row: { warning, isSubdued: true } });
    }
  }
  if (
    township &&
    local.length === 0 &&
    warnings.getCheck().status === 'checked'
  ) {
    local.push({ type: 'empty', id: 'empty', text: t('warnings.none.here') });
  }

  const isOnlySection = local.length + saved.length === 0;
  return [
    ...createSection(township ? formatTownship(township, language) : '', local),
    ...createSection(t('warnings.sections.savedPlaces'), saved),
    ...createSection(
      t(`warnings.sections.${isOnlySection ? 'nationwide' : 'elsewhere'}`),
      others,
    ),
  ];
}

function createSection(title: string, items: ListItem[]): ListItem[] {
  return items.length === 0
    ? []
    : [{ type: 'section', id: title, text: title }, ...items];
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  switch (item.type) {
    case 'section':
      return <SectionTitle>{item.text}</SectionTitle>;
    case 'empty':
      return <Note icon="shield-check-outline" tone="low" text={item.text} />;
    case 'warning':
      return <WarningRow {...item.row} />;
  }
}

const EmptyList = observer(function EmptyList() {
  const { t } = useTranslation();
  const { warnings } = useStores();
  const problem = useCheckProblem();
  const [retry, isRetrying] = usePendingAction(() => warnings.refresh());
  if (problem) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title={problem.title}
        message={[t('warnings.check.failedMessage'), problem.detail]
          .filter(Boolean)
          .join('\n')}
      >
        <Button
          label={t('common.retry')}
          icon="refresh"
          isBusy={isRetrying}
          onPress={retry}
        />
      </EmptyState>
    );
  }
  return warnings.getCheck().status === 'checking' ? (
    <SkeletonCard bodyHeight={0} />
  ) : (
    <EmptyState
      icon="shield-check-outline"
      title={t('warnings.none.title')}
      message={t('warnings.none.message')}
    />
  );
});

export const WarningsScreen = observer(function WarningsScreen({
  route,
}: ScreenProps<'Warnings'>) {
  const { t } = useTranslation();
  const { clock, place, warnings } = useStores();
  const { formatDayAndTime } = useFormatter();
  const items = useListItems(
    route.params?.townshipCode ?? place.current?.townshipCode,
  );
  const subtitle =
    warnings.getCheck().status === 'checked' && warnings.checkedAt !== null
      ? t('warnings.check.checked', {
          time: formatDayAndTime(warnings.checkedAt, clock.now),
        })
      : undefined;
  return (
    <ListScreen
      title={t('warnings.title')}
      subtitle={subtitle}
      onRefresh={() => warnings.refresh()}
      header={items.length > 0 && <WarningCheckNote />}
      list={{
        data: items,
        renderItem,
        initialNumToRender: 12,
        ListEmptyComponent: <EmptyList />,
      }}
    />
  );
});
