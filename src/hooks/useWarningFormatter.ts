import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createWarningFormatter,
  type WarningFormatter,
} from '../i18n/warningFormatter';
import { useStores } from './useStores';

/** Reads the settings, so the caller must be an `observer`. */
export function useWarningFormatter(): WarningFormatter {
  const { t } = useTranslation();
  const settings = useStores().settings.current;
  return useMemo(() => createWarningFormatter(t, settings), [t, settings]);
}
