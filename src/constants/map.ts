import { PALETTES } from './colors';

export const MAP_ZOOM = { min: 2, singlePoint: 16, max: 18 };

/** The column of buttons in the map's top right corner, with its margins. */
export const MAP_CONTROLS_SIZE = { width: 60, height: 210 };

/** Markers keep these colours in both themes: their white outline sets them off from the map. */
export const MAP_COLORS = {
  land: '#F2F1ED',
  markerOutline: PALETTES.light.surface,
  markerText: PALETTES.light.onSurface,
  usable: PALETTES.light.info,
  restricted: '#B86E00',
  out_of_service: PALETTES.light.primary,
};

/** NFPA 291 bonnet colours. */
export const FLOW_CLASS_COLORS = { AA: '#8FD3F4', A: '#6CCB7E', B: '#FFA94D', C: '#FF8080' };
