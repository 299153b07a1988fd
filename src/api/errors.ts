import { Forbidden, Refusal } from '../domain/refusal';

type SdkError = { code?: string; details?: { message?: string; contactId?: string } } | undefined;

export const errorCode = (error: unknown) => String((error as SdkError)?.code).replace(/^\w+\//, '');
export const isDenied = (error: unknown) => errorCode(error) === 'permission-denied';

/** The error as a final answer, or null when trying again could succeed. */
export function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  const details = (error as SdkError)?.details;
  if (details?.message) return new Refusal(details.message, details.contactId ?? undefined);
  if (isDenied(error)) return new Forbidden('You are no longer allowed to do this');
  return errorCode(error) === 'invalid-argument' ? new Refusal('The server did not accept this') : null;
}
