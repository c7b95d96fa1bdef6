import type { Edit } from './types';

const MAX_UNDO_STEPS = 100;

/** Each step is the edit that reverts one user action. */
export interface History {
  undoSteps: Edit[];
  redoSteps: Edit[];
  /** The field whose run of typing the last undo step reverts. */
  typingFieldId: string | null;
}

/** Applies an edit and returns the edit that reverts it. */
export type ApplyStep = (step: Edit) => Edit;

export function createHistory(): History {
  return { undoSteps: [], redoSteps: [], typingFieldId: null };
}

/** Consecutive steps with the same `typingFieldId` are undone together. */
export function recordUndoStep(
  history: History,
  step: Edit,
  typingFieldId: string | null = null,
): void {
  if (typingFieldId === null || typingFieldId !== history.typingFieldId) {
    history.undoSteps.push(step);
  }
  if (history.undoSteps.length > MAX_UNDO_STEPS) {
    history.undoSteps.shift();
  }
  history.redoSteps = [];
  history.typingFieldId = typingFieldId;
}

export function undoStep(history: History, applyStep: ApplyStep): void {
  history.typingFieldId = null;
  const step = history.undoSteps.pop();
  if (step) {
    history.redoSteps.push(applyStep(step));
  }
}

export function redoStep(history: History, applyStep: ApplyStep): void {
  const step = history.redoSteps.pop();
  if (step) {
    history.undoSteps.push(applyStep(step));
  }
}
