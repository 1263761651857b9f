import { findWarnedPlace, type WarnablePlace } from '../domain/warnedPlace';
import { useStores } from './useStores';
import { useWarningFormatter } from './useWarningFormatter';

/** A Home tile's text for the most severe warning over `places`, or null. The caller must be an `observer`. */
export function useWarningTileLine(
  places: readonly (WarnablePlace & { name: string })[],
): string | null {
  const { clock, warnings } = useStores();
  const { formatTitle } = useWarningFormatter();
  const match = findWarnedPlace(places, warnings.active, clock.now);
  return match && `${match.place.name}\n${formatTitle(match.warning)}`;
}
