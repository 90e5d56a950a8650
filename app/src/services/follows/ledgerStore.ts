import { createSignal } from '../signal'
import { readStored, writeStored } from '../storage'
import type { Edit, Ledger } from './ledger'
import { parseLedger } from './parseLedger'

export const LEDGER_KEY = 'follows'

interface LedgerState {
  ledger: Ledger
  /** `failed` while storage refuses; the edits then wait in memory. */
  storage: 'loading' | 'ready' | 'failed'
}

/**
 * An edit shows at once, and is then applied to a fresh read of storage. So it
 * can't overwrite what is not loaded yet, or what another browser tab has saved.
 */
export class LedgerStore {
  private stored = parseLedger(undefined)
  private unsaved: Edit[] = []
  private saving = Promise.resolve()
  readonly state = createSignal<LedgerState>({
    ledger: this.stored,
    storage: 'loading',
  })

  edit(edit: Edit): Promise<void> {
    const { ledger, storage } = this.state.get()
    this.unsaved.push(edit)
    this.state.set({ ledger: edit(ledger), storage })
    return this.save()
  }

  /** Takes in what storage holds and writes the waiting edits. It never rejects. */
  save(): Promise<void> {
    this.saving = this.saving
      .then(() => this.merge())
      .then(
        () => this.state.set({ ledger: this.withEdits(), storage: 'ready' }),
        () => this.state.set({ ledger: this.withEdits(), storage: 'failed' }),
      )
    return this.saving
  }

  private async merge(): Promise<void> {
    const read = parseLedger(await readStored(LEDGER_KEY))
    // Storage that is damaged while the app runs is mended from memory.
    if (read.isWhole || !this.stored.isWhole) this.stored = read

    const count = this.unsaved.length
    if (count === 0) return
    const edited = this.withEdits()
    await writeStored(LEDGER_KEY, edited)
    this.stored = edited
    this.unsaved = this.unsaved.slice(count)
  }

  private withEdits(): Ledger {
    return this.unsaved.reduce((ledger, edit) => edit(ledger), this.stored)
  }
}
