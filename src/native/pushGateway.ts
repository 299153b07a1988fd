/** A company's own way to push outbox entries to this phone. See docs/phones.md. */
export interface PushGateway {
  /** Resolves to the token by which the gateway reaches this phone. */
  register(): Promise<string>;
  unregister(): Promise<void>;
  /** Calls the handler with each payload, and returns a function that stops it. */
  onMessage(handler: (payload: unknown) => void): () => void;
}
