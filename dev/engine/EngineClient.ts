import type {PingProbe, ProbeResult} from '../../src/services/PingProbe';
import type {ToneSynthesizer} from '../../src/services/ToneSynthesizer';
import {FIELD_SEPARATOR, type EngineMessage} from './protocol';

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

/** Calls the stdio engine over any channel that carries lines. */
export class EngineClient {
  private readonly pendingCalls = new Map<number, PendingCall>();
  private nextId = 1;
  private failure: Error | null = null;

  readonly pingProbe: PingProbe = {
    resolveHost: host => this.callMethod('resolveHost', host),
    openSession: ip => this.callMethod('openSession', ip),
    sendProbe: async (ip, seq, packetBytes, timeoutMs) => ({
      ...(await this.callMethod<ProbeResult>(
        'sendProbe',
        ip,
        seq,
        packetBytes,
        timeoutMs,
      )),
      seq,
    }),
    handleNetworkChange: () => this.sendRequest('handleNetworkChange', []),
    closeSession: () => this.sendRequest('closeSession', []),
  };

  readonly toneSynthesizer: ToneSynthesizer = {
    renderTone: (...values) => this.callMethod('renderTone', ...values),
    renderLossTone: (...values) => this.callMethod('renderLossTone', ...values),
  };

  constructor(
    private readonly sendLine: (line: string) => void,
    private readonly onFailure: (message: string) => void,
  ) {}

  callMethod<Result>(
    method: string,
    ...values: (string | number)[]
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.failure) {
        reject(this.failure);
        return;
      }
      this.pendingCalls.set(this.nextId, {resolve, reject});
      this.sendRequest(method, values);
    });
  }

  handleLine(line: string): void {
    const message = JSON.parse(line) as EngineMessage;
    if ('failure' in message) {
      this.handleFailure(message.failure);
      return;
    }
    const call = this.pendingCalls.get(message.id);
    this.pendingCalls.delete(message.id);
    if ('error' in message) {
      call?.reject(new Error(message.error));
    } else {
      call?.resolve(message.result);
    }
  }

  /** Rejects the pending calls and all later ones. The first failure counts. */
  handleFailure(message: string): void {
    if (this.failure) {
      return;
    }
    const failure = new Error(message);
    this.failure = failure;
    this.pendingCalls.forEach(call => call.reject(failure));
    this.pendingCalls.clear();
    this.onFailure(message);
  }

  private sendRequest(method: string, values: (string | number)[]): void {
    if (this.failure) {
      return;
    }
    // No valid argument holds a separator, and none holds its replacement.
    const fields = values.map(value => String(value).replace(/[\t\n]/g, ':?'));
    this.sendLine([this.nextId++, method, ...fields].join(FIELD_SEPARATOR));
  }
}
