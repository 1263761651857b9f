import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { useStores } from './useStores';

/** Reads the unit settings, so the caller must be an `observer`. */
export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { temperatureUnit, windUnit } = useStores().settings.current;
  return useMemo(
    () => createFormatter(t, { temperatureUnit, windUnit }),
    [t, temperatureUnit, windUnit],
  );
}
