import { z } from 'zod';
import {
  FORECAST_POINT_CATEGORIES,
  type ForecastPoint,
} from '../../domain/forecastPoint';

export const forecastPointsSchema: z.ZodType<ForecastPoint[]> = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    category: z.enum(FORECAST_POINT_CATEGORIES),
    lat: z.number(),
    lon: z.number(),
  }),
);
