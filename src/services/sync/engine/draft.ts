import { idOf, isSameEntry, type Entry } from '../../storage/entries';
import type { Records } from '../../storage/records';

/** Changes laid over the records, to be saved in one write. It holds until the next `await`. */
export class Draft {
  private readonly made = new Map<string, Entry>();

  constructor(private readonly records: Records) {}

  get(id: string): Entry | undefined {
    return this.made.get(id) ?? this.records.get(id);
  }

  set(entry: Entry): void {
    this.made.set(idOf(entry), entry);
  }

  all(): Entry[] {
    const unchanged = this.records.all().filter((entry) => !this.made.has(idOf(entry)));
    return [...unchanged, ...this.made.values()];
  }

  changes(): Entry[] {
    return [...this.made.values()].filter(
      (entry) => !isSameEntry(this.records.get(idOf(entry)), entry)
    );
  }
}
