/** Allows `limit` calls in any rolling window of `windowMs`. */
export class Quota {
  private callTimes: number[] = [];

  constructor(
    private readonly limit: number,
    private readonly windowMs: number,
  ) {}

  /** Counts one call and returns true, or returns false if none is left. */
  tryConsume(): boolean {
    const now = Date.now();
    this.callTimes = this.callTimes.filter(time => time > now - this.windowMs);
    if (this.callTimes.length >= this.limit) {
      return false;
    }
    this.callTimes.push(now);
    return true;
  }

  setRemaining(count: number): void {
    this.callTimes = new Array<number>(this.limit - count).fill(Date.now());
  }
}
