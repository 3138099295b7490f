/** Records each socket that the app opens. A test fires the handlers itself. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (message: { data: string }) => void;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWebSocket.instances.push(this);
  }

  static install(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  close(): void {
    this.onclose?.();
  }
}
