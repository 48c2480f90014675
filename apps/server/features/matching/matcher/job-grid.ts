import { Cell } from "./cell";
import { JobTable, NO_SLOT, type OpenJob, Word } from "./job-table";

const JOBS_PER_CELL = 24;

/** Open jobs by where they are picked up. Cells are cut as they fill, so a city and a desert cost the same to search. */
export class JobGrid {
  readonly table = new JobTable();
  readonly earth = Cell.earth();

  put(job: OpenJob): void {
    this.remove(job.id);
    this.place(this.earth, this.table.add(job));
  }

  remove(id: string): void {
    const { table } = this;
    const slot = table.slotOf(id);
    if (slot === NO_SLOT) return;
    let cell = this.earth;
    for (let half: Cell | null = cell; half; half = this.halfWith(cell, slot)) {
      cell = half;
      if (--cell.count === 0) cell.low = cell.high = null;
    }
    if (cell.count === 0 || cell.firstSlot === slot) {
      cell.firstSlot = table.read(slot, Word.next);
    } else {
      let previous = cell.firstSlot;
      while (table.read(previous, Word.next) !== slot) previous = table.read(previous, Word.next);
      table.write(previous, Word.next, table.read(slot, Word.next));
    }
    table.free(slot);
  }

  private place(within: Cell, slot: number): void {
    let cell = within;
    for (let half: Cell | null = cell; half; half = this.halfWith(cell, slot)) {
      cell = half;
      cell.count++;
    }
    this.table.write(slot, Word.next, cell.firstSlot);
    cell.firstSlot = slot;
    if (cell.count > JOBS_PER_CELL && !cell.isOnePoint) this.cut(cell);
  }

  private cut(cell: Cell): void {
    let slot = cell.firstSlot;
    cell.firstSlot = NO_SLOT;
    cell.cut();
    while (slot !== NO_SLOT) {
      const next = this.table.read(slot, Word.next);
      this.place(this.halfWith(cell, slot)!, slot);
      slot = next;
    }
  }

  private halfWith(cell: Cell, slot: number): Cell | null {
    return cell.halfWith(this.table.read(slot, Word.pickupLat), this.table.read(slot, Word.pickupLng));
  }
}
