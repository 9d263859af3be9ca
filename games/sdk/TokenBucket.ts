/** Admits `ratePerSecond` calls a second, and a burst of the same size. */
export class TokenBucket {
  private tokenCount: number;
  private refillTime = performance.now();

  constructor(private readonly ratePerSecond: number) {
    this.tokenCount = ratePerSecond;
  }

  takeToken(): boolean {
    const now = performance.now();
    const refillCount = ((now - this.refillTime) / 1000) * this.ratePerSecond;
    this.tokenCount = Math.min(this.ratePerSecond, this.tokenCount + refillCount);
    this.refillTime = now;
    if (this.tokenCount < 1) return false;
    this.tokenCount -= 1;
    return true;
  }
}
