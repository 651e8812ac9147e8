import { Activity, useEffect, useState, type ReactNode } from 'react';
import { useIsLaidOut } from './use-is-laid-out';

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
  const isLaidOut = useIsLaidOut();
  const [areEffectsActive, setAreEffectsActive] = useState(isLaidOut);

  // A FlashList whose effects are suspended throws if its items shrink, so its props are frozen too.
  const [shownChildren, setShownChildren] = useState(children);
  if (isLaidOut && areEffectsActive && shownChildren !== children) setShownChildren(children);

  return (
    <Activity mode={isLaidOut ? 'visible' : 'hidden'}>
      {shownChildren}
      <EffectProbe onChange={setAreEffectsActive} />
    </Activity>
  );
}
