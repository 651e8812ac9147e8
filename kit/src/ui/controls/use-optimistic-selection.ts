import { startTransition, useOptimistic } from 'react';

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/**
 * Returns the value to show as selected, and a function that selects another. The selection is
 * painted before `onChange` runs, because a tab's content takes many frames to render on a slow phone.
 */
export function useOptimisticSelection<Value>(
  value: Value | null | undefined,
  onChange: (value: Value) => void,
): [Value | null | undefined, (value: Value) => void] {
  const [selectedValue, setSelectedValue] = useOptimistic(value);

  function selectValue(nextValue: Value): void {
    startTransition(async () => {
      setSelectedValue(nextValue);
      await waitForPaint();
      onChange(nextValue);
    });
  }
  return [selectedValue, selectValue];
}
