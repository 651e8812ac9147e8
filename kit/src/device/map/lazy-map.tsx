import { useQuery } from '@tanstack/react-query';
import { isRunningInExpoGo } from 'expo';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useConfig } from '../../data';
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
  const styleUrl = useConfig().data?.mapStyleUrl;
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
  return <mapModule.MapCanvas {...props} styleUrl={styleUrl} />;
}
