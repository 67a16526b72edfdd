import type { PushData, PushToken } from '@tiebeam/contracts';
import type { PushResult, PushSender } from '../../apps/api/src/types/adapters';

export type RecordedPush = PushToken & { title: string; body: string; data: PushData };

/** Records every call, and answers "ok" unless `setResult` says otherwise. */
export class FakePushSender implements PushSender {
  private readonly pushes: RecordedPush[] = [];
  private readonly resultsByToken = new Map<string, PushResult | Promise<PushResult>>();

  constructor(private readonly onPush?: (push: RecordedPush) => void) {}

  async send(pushToken: PushToken, title: string, body: string, data: PushData): Promise<PushResult> {
    const push = { ...pushToken, title, body, data };
    this.pushes.push(push);
    this.onPush?.(push);
    return this.resultsByToken.get(pushToken.token) ?? 'ok';
  }

  /** A pending promise simulates a slow gateway. */
  setResult(token: string, result: PushResult | Promise<PushResult>): void {
    this.resultsByToken.set(token, result);
  }

  /** Returns the calls for `token`, failed ones included, oldest first. */
  listPushes(token: string): RecordedPush[] {
    return this.pushes.filter((push) => push.token === token);
  }
}
