import type { Writable } from 'node:stream';
import type { Endpoint, Fault } from '../control/protocol';

interface FaultRule {
  fault: Fault;
  skipCount: number;
  count: number;
}

/** The latency and faults that tests set for one account, or for all. */
export class Conditions {
  /** The key `undefined` holds the latency of endpoints without their own. */
  private readonly latencies = new Map<Endpoint | undefined, number>();
  private readonly faultRules = new Map<Endpoint, FaultRule>();
  private hangingResponses: Writable[] = [];

  setLatency(latencyMs: number, endpoint?: Endpoint): void {
    this.latencies.set(endpoint, latencyMs);
  }

  getLatency(endpoint: Endpoint): number | undefined {
    return this.latencies.get(endpoint) ?? this.latencies.get(undefined);
  }

  setFault(endpoint: Endpoint, rule: FaultRule): void {
    this.faultRules.set(endpoint, rule);
  }

  /** Counts one call. If it hangs, `clearFaults` destroys its `response`. */
  takeFault(endpoint: Endpoint, response: Writable): Fault | undefined {
    const rule = this.faultRules.get(endpoint);
    if (!rule || rule.count === 0) {
      return undefined;
    }
    if (rule.skipCount > 0) {
      rule.skipCount -= 1;
      return undefined;
    }
    rule.count -= 1;
    if (rule.fault === 'hang') {
      this.hangingResponses.push(response);
    }
    return rule.fault;
  }

  clearFaults(): void {
    this.faultRules.clear();
    this.hangingResponses.forEach(response => response.destroy());
    this.hangingResponses = [];
  }

  reset(): void {
    this.clearFaults();
    this.latencies.clear();
  }
}
