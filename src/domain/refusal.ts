/** A "no" whose message is written for the person who asked. Trying again would not change it. */
export class Refusal extends Error {
  constructor(
    message: string,
    /** The contact that already has a number. */
    readonly contactId?: string,
  ) {
    super(message);
  }
}

/** Refused because of who asked. */
export class Forbidden extends Refusal {}
