import { WebSocketInterface } from 'jssip';

/** jssip reports only the first of a run of registrations, so the socket itself tells whether the PBX answers. */
export class CountingSocket extends WebSocketInterface {
  messagesHeard = 0;
  private counter?: (message: unknown) => void;

  override connect() {
    // jssip sets its handlers just before it connects.
    const deliver = this.ondata;
    if (deliver !== this.counter) {
      this.ondata = this.counter = (message) => {
        this.messagesHeard++;
        deliver(message);
      };
    }
    super.connect();
  }
}
