import { geoAzimuthalEqualArea, geoGraticule, geoPath } from 'd3-geo';
import { once } from 'es-toolkit';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-110m.json';
import type { Position } from '../../../platform/media-location';

type Topology = Parameters<typeof feature>[0];

/** How much of the globe the longer side of a map spans, in radians. The outlines are too coarse for a closer view. */
const SPAN = 0.5;

const countries = once(() => feature(atlas as unknown as Topology, 'countries'));
const graticule = once(geoGraticule().step([5, 5]));

/** SVG paths of the countries and of the grid of meridians and parallels, with the position in the exact middle. */
export function drawOutlines({ lat, lng }: Position, width: number, height: number) {
	const projection = geoAzimuthalEqualArea()
		.rotate([-lng, -lat])
		.scale(Math.max(width, height) / SPAN)
		.translate([width / 2, height / 2])
		.clipAngle(60)
		.clipExtent([
			[-1, -1],
			[width + 1, height + 1]
		]);
	const draw = geoPath(projection).digits(1);
	return { land: draw(countries()) ?? '', grid: draw(graticule()) ?? '' };
}
