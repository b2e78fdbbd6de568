import { polygonArea, polygonCentroid, polygonContains } from 'd3-polygon';
import { romanize } from 'es-hangul';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature, neighbors } from 'topojson-client';
import { topology } from 'topojson-server';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { z } from 'zod';
import { CommandError } from '../core/errors';

type Ring = [number, number][];

const code = z.coerce.string().regex(/^\d{10}$/);
const name = z.string().trim().min(1).normalize('NFC');

const ownProperties = z.object({
  id: code,
  name,
  nameEn: name,
  district: name,
  districtEn: name,
  province: name,
  provinceEn: name,
  adjacentIds: z.array(code),
});

const publisherProperties = z.object({ adm_cd2: code, adm_nm: name, sggnm: name, sidonm: name });

const line = z.array(z.array(z.number()).min(2));
const polygon = z.array(line.min(4)).min(1);
const area = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
]);

/** The converters would read a missing coordinate as 0, and move the neighborhood without a word. */
const boundaryFile = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('Topology'), arcs: z.array(line) }),
    z.object({ type: z.literal('FeatureCollection'), features: z.array(z.object({ geometry: area })) }),
  ],
  'it is neither TopoJSON nor GeoJSON',
);

export interface Boundary extends z.output<typeof ownProperties> {
  lat: number;
  lng: number;
  /** The file had no English names, so these are spelled by rule. */
  romanized: boolean;
  contains(point: { lat: number; lng: number }): boolean;
}

const SUFFIX = /^(.+?)([\d.·,]*)(동|읍|면|구|시|군|도)$/;

function spell(korean: string): string {
  const [, stem = korean, number, suffix] = SUFFIX.exec(korean) ?? [];
  const word = romanize(stem).replace(/^./, (letter) => letter.toUpperCase());
  return `${word}${number ? ` ${number}` : ''}${suffix ? `-${romanize(suffix)}` : ''}`;
}

function fromPublisher(properties: z.output<typeof publisherProperties>) {
  const { adm_cd2: id, adm_nm: fullName, sggnm: district, sidonm: province } = properties;
  const own = fullName.slice(fullName.lastIndexOf(' ') + 1);
  const provinceEn = spell(province.replace(/(특별자치|특별|광역)(시|도)$/, ''));
  return { id, name: own, nameEn: spell(own), district, districtEn: spell(district), province, provinceEn };
}

function shapeOf(geometry: Polygon | MultiPolygon): Pick<Boundary, 'lat' | 'lng' | 'contains'> {
  const parts = (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates) as [
    Ring,
    ...Ring[],
  ][];
  // The centre of the largest part, so that islets do not pull it out to sea.
  const [mainland] = parts.reduce((a, b) =>
    Math.abs(polygonArea(a[0])) >= Math.abs(polygonArea(b[0])) ? a : b,
  );
  const [lng, lat] = polygonCentroid(mainland);
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) throw new Error('coordinates must be degrees (WGS84)');
  return {
    lat: Number(lat.toFixed(5)),
    lng: Number(lng.toFixed(5)),
    contains: (point) =>
      parts.some(
        (rings) => rings.filter((ring) => polygonContains(ring, [point.lng, point.lat])).length === 1,
      ),
  };
}

function readTopology(file: Topology): Boundary[] {
  const collection = Object.values(file.objects)[0] as GeometryCollection;
  const { features } = feature(file, collection) as FeatureCollection<Polygon | MultiPolygon>;
  const units = features.map(({ id, properties, geometry }, index) => {
    const own = ownProperties.safeParse({ id, ...properties }).data;
    const published = publisherProperties.safeParse(properties).data;
    const facts = own ?? (published && fromPublisher(published));
    if (!facts) throw new Error(`feature ${index + 1} lacks adm_cd2 (ten digits), adm_nm, sggnm or sidonm`);
    return { ...facts, ...shapeOf(geometry), romanized: !own, listed: own?.adjacentIds };
  });
  const touching = neighbors(collection.geometries);
  return units.map(({ listed, ...unit }, index) => ({
    ...unit,
    adjacentIds: listed ?? (touching[index] ?? []).flatMap((other) => units[other]?.id ?? []),
  }));
}

/** Reads TopoJSON, or the publisher's GeoJSON, whose neighbors are the units that share a border. */
export function readBoundaries(bytes: Uint8Array): Boundary[] {
  try {
    const file = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) as
      Topology | FeatureCollection;
    const [fault] = boundaryFile.safeParse(file).error?.issues ?? [];
    if (fault) throw new Error(`${fault.message}, at /${fault.path.join('/')}`);
    const units = readTopology(file.type === 'Topology' ? file : (topology({ file }) as Topology));
    if (units.length === 0) throw new Error('it has no features');
    if (new Set(units.map(({ id }) => id)).size < units.length) throw new Error('a code appears twice');
    return units;
  } catch (error) {
    throw new CommandError(`This is not a file of neighborhood boundaries: ${(error as Error).message}`);
  }
}
