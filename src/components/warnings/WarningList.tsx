import { observer } from 'mobx-react-lite';
import type { WarningQuery } from '../../domain/warning';
import { useStores } from '../../hooks/useStores';
import { WarningCheckNote } from './WarningCheckNote';
import { WarningRow } from './WarningRow';

/** Every matching warning as a row, spaced by the parent. */
export const WarningList = observer(function WarningList(
  query: WarningQuery & { townshipCode: string },
) {
  const { warnings } = useStores();
  return (
    <>
      {warnings.findActive(query).map((warning) => (
        <WarningRow key={warning.id} warning={warning} />
      ))}
      <WarningCheckNote />
    </>
  );
});
