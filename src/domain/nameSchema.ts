import { z } from 'zod';

/** A name that the user types. The two codes become the messages of its issues. */
export function createNameSchema<ErrorCode extends string>(
  maxLength: number,
  requiredCode: ErrorCode,
  tooLongCode: ErrorCode,
): z.ZodString {
  return (
    z
      .string()
      .trim()
      .min(1, requiredCode)
      // Code points, so that an emoji or a rare Chinese character counts once.
      .refine((name) => [...name].length <= maxLength, tooLongCode)
  );
}

export function truncateName(name: string, maxLength: number): string {
  return [...name].slice(0, maxLength).join('').trim();
}
