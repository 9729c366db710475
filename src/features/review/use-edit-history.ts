import { useState } from 'react';

import type { LocalTake, TakeEdit } from '@/features/takes/take-record';
import { useTakeStore } from '@/features/takes/use-takes';

type Changes = Partial<TakeEdit>;

export type EditHandler = (changes: Changes) => void;

export interface EditHistory {
  applyEdit: EditHandler;
  /** Null while there is nothing to undo. */
  undo: (() => void) | null;
  redo: (() => void) | null;
}

/** Saves edits and keeps their inverses. `onRevert` receives what an undo or redo has changed. */
export function useEditHistory(take: LocalTake, onRevert: EditHandler): EditHistory {
  const store = useTakeStore();
  const [undoSteps, setUndoSteps] = useState<Changes[]>([]);
  const [redoSteps, setRedoSteps] = useState<Changes[]>([]);
  const undoStep = undoSteps.at(-1);
  const redoStep = redoSteps.at(-1);

  /** The inverse holds only the changed fields, so no undo removes a transcript that came later. */
  function saveChanges(changes: Changes): Changes {
    const fields = Object.keys(changes) as (keyof TakeEdit)[];
    store.editTake(take.id, changes);
    return Object.fromEntries(fields.map((field) => [field, take[field]]));
  }

  function applyEdit(changes: Changes): void {
    setUndoSteps([...undoSteps, saveChanges(changes)]);
    setRedoSteps([]);
  }

  function undo(step: Changes): void {
    setUndoSteps(undoSteps.slice(0, -1));
    setRedoSteps([...redoSteps, saveChanges(step)]);
    onRevert(step);
  }

  function redo(step: Changes): void {
    setRedoSteps(redoSteps.slice(0, -1));
    setUndoSteps([...undoSteps, saveChanges(step)]);
    onRevert(step);
  }

  return {
    applyEdit,
    undo: undoStep ? () => undo(undoStep) : null,
    redo: redoStep ? () => redo(redoStep) : null,
  };
}
