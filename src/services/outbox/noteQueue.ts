import { persistentStore } from '../storage/persistentStore';
import { storedValue } from '../storage/storedValue';
import { notesFormat, type QueuedNote } from './formats';

/** A week of long shifts with neither GPS nor signal. */
const NOTES_KEPT = 1000;
const BATCH_NOTES = 100;

/** One guard's unsent notes. They wait apart, so that they never hold up evidence. */
export class NoteQueue {
  private readonly saved;
  private notes: QueuedNote[];

  constructor(memberId: string) {
    this.saved = storedValue(persistentStore, `notes/${memberId}`, notesFormat);
    this.notes = this.saved.read() ?? [];
  }

  get size() {
    return this.notes.length;
  }

  add(notes: QueuedNote[]) {
    this.keep([...this.notes, ...notes].slice(-NOTES_KEPT));
  }

  nextBatch() {
    return this.notes.slice(0, BATCH_NOTES);
  }

  remove(answered: QueuedNote[]) {
    this.keep(this.notes.filter(note => !answered.includes(note)));
  }

  private keep(notes: QueuedNote[]) {
    this.notes = notes;
    this.saved.write(notes);
  }
}
