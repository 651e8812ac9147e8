import { useQuery } from '@tanstack/react-query';
import { isRunningInExpoGo } from 'expo';
import { use, useEffect, type ComponentType, type ReactNode } from 'react';
import { useConfig } from '../../data';
import { IsDarkThemeContext } from '../../ui/theme';
import type { MapCanvasProps } from './map-canvas-props';

async function importMapCanvas(): Promise<{ MapCanvas: ComponentType<MapCanvasProps> }> {
  // MapLibre throws at import without its native module, and Metro treats that as fatal.
  if (isRunningInExpoGo()) throw new Error('Expo Go does not include MapLibre');
  const { MapCanvas } = await import('./map-canvas');
  return { MapCanvas };
}

/** Fills its parent. MapLibre is loaded only when this first renders. */
export function LazyMap(props: Omit<MapCanvasProps, 'styleUrl'>): ReactNode {
  const { onLoadError } = props;
  const config = useConfig().data;
  const styleUrl = use(IsDarkThemeContext) ? config?.mapDarkStyleUrl : config?.mapStyleUrl;
  const { data: mapModule, isError } = useQuery({
    queryKey: ['map-canvas'],
    queryFn: importMapCanvas,
    staleTime: 'static',
    networkMode: 'always',
  });

  useEffect(() => {
    if (isError) onLoadError();
  }, [isError, onLoadError]);

  if (!mapModule || !styleUrl) return null;
  // The web canvas reads its style once, so a change of theme remounts it.
  return <mapModule.MapCanvas key={styleUrl} {...props} styleUrl={styleUrl} />;
}
