import type { ComponentType } from 'react';
import { GridSurface } from './grid/GridSurface';
import type { SurfaceProps } from './surface';

export const MapSurface: ComponentType<SurfaceProps> = GridSurface;
