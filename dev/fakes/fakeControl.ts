/** The switchable behaviour of a fake. Tests assign `mode`; the dev menu lists `modes`. */
export interface FakeControl<Mode extends string = string> {
  label: string;
  modes: readonly Mode[];
  mode: Mode;
}

/** The first of `modes` is the initial one. */
export function createFakeControl<const Mode extends string>(
  label: string,
  modes: readonly [Mode, ...Mode[]],
): FakeControl<Mode> {
  return { label, modes, mode: modes[0] };
}
