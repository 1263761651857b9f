import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TRIP_ERROR_CODES, TRIP_LIMITS } from '../../../domain/trip';

/** Translates an issue of `tripDraftSchema`. */
export function useErrorText(): (error?: FieldError) => string | undefined {
  const { t } = useTranslation();
  return (error) => {
    const code = TRIP_ERROR_CODES.find((other) => other === error?.message);
    return code && t(`trips.errors.${code}`, TRIP_LIMITS);
  };
}
