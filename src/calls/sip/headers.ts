import type { NameAddrHeader } from 'jssip';
import type { EndEvent } from 'jssip/lib/RTCSession';
import type { IncomingRequest } from 'jssip/lib/SIPMessage';
import type { CountryCode } from 'libphonenumber-js';
import { callUuid } from '../../domain/callRecord';
import { clip } from '../../domain/fields';
import { CALL_ID_HEADER, QUEUE_HEADER } from '../../domain/pbxContract';
import { callerNumber } from '../../domain/phoneNumber';
import type { EndReason } from '../call';
import type { Offer } from '../leg';

/** The only text of ours that enters a SIP message. Names never do. */
export function sipTarget(number: string): string {
  if (!/^\+?[\d*#]{1,32}$/.test(number)) throw new Error('Not a number that can be dialled');
  return number;
}

export function readParty({ uri, display_name }: NameAddrHeader, country: CountryCode) {
  const number = callerNumber(uri.user ?? '', country);
  // Networks fill the name with "Anonymous", or with the number again.
  const name = number && /\p{L}/u.test(display_name ?? '') ? clip(display_name, 80) : null;
  return { number, name };
}

export function readOffer(
  request: Pick<IncomingRequest, 'from' | 'getHeader' | 'hasHeader'>,
  country: CountryCode,
): Offer {
  return {
    id: callUuid((request.getHeader(CALL_ID_HEADER) || request.getHeader('Call-ID')).trim()),
    queue: request.hasHeader(QUEUE_HEADER),
    ...readParty(request.from, country),
  };
}

const REASONS_BY_CAUSE: Record<string, EndReason> = {
  Busy: 'busy',
  Unavailable: 'unanswered',
  'Not Found': 'unknownNumber',
  'Address Incomplete': 'unknownNumber',
  Rejected: 'refused',
  'Authentication Error': 'refused',
};

/** Why a call failed before it was answered. */
export function readFailure({ cause, message }: EndEvent): EndReason {
  if (cause === 'Canceled' || cause === 'Expires') {
    const elsewhere = message?.getHeaders('Reason').some((reason) => /\bSIP\s*;\s*cause\s*=\s*200\b/i.test(reason));
    return elsewhere ? 'answeredElsewhere' : 'unanswered';
  }
  // jssip files a callee's 603 Decline with the PBX's 403 Forbidden.
  if (cause === 'Rejected' && message && 'status_code' in message && message.status_code === 603) return 'busy';
  return REASONS_BY_CAUSE[cause] ?? 'unreachable';
}
