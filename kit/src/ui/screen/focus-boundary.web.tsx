import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useState, type ReactNode } from 'react';

function EffectProbe({ onChange }: { onChange: (areEffectsActive: boolean) => void }): ReactNode {
  useEffect(() => {
    onChange(true);
    return () => onChange(false);
  }, [onChange]);
  return null;
}

/**
 * Suspends `children` while their screen is covered. A covered screen has `display: none`, where
 * FlashList would measure each row as zero and so mount every row.
 */
export function FocusBoundary({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [areEffectsActive, setAreEffectsActive] = useState(isFocused);

  // A FlashList whose effects are suspended throws if its items shrink, so its props are frozen too.
  const [shownChildren, setShownChildren] = useState(children);
  if (isFocused && areEffectsActive && shownChildren !== children) setShownChildren(children);

  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      {shownChildren}
      <EffectProbe onChange={setAreEffectsActive} />
    </Activity>
  );
}
