import type { ComponentType } from 'react';
import { GridSurface } from './grid/GridSurface';
import type { SurfaceProps } from './scene/surface';

export const MapSurface: ComponentType<SurfaceProps> = GridSurface;
