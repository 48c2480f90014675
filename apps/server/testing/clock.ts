import { after } from "@tagalong/contract";

import { type Clock, systemClock } from "@server/adapters/clock";

/** Starts at the real time. A frozen clock moves only when told to. */
export class TestClock implements Clock {
  private offsetMs = 0;
  private readonly frozenAt: Date | null;

  constructor(mode: "frozen" | "running" = "frozen") {
    this.frozenAt = mode === "frozen" ? systemClock.now() : null;
  }

  now(): Date {
    return after(this.frozenAt ?? systemClock.now(), this.offsetMs);
  }

  advance(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }
}
