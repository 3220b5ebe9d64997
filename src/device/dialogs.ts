export interface DialogAction<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** Android shows three buttons at most, and one of them cancels. */
  actions: [DialogAction<Value>] | [DialogAction<Value>, DialogAction<Value>];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface Dialogs {
  /** Resolves to the chosen action's value, or to null when cancelled. */
  showDialog<Value>(request: DialogRequest<Value>): Promise<Value | null>;
}
