export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value extends OptionValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** Pairs each of `values` with its entry in `labels`. */
export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
