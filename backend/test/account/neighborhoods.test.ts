import { existsSync, readFileSync } from 'node:fs';
import { nearestCentres } from '@dodam/domain/rules/account/neighborhoods';
import { describe, expect, test } from 'vitest';
import { packagePath } from '../../src/core/paths';
import { readBoundaries } from '../../src/libs/boundaries';
import { importNeighborhoods } from '../../src/services/account/neighborhoods';
import { useApp } from '../support/app';

function square(code: string | number, name: string, lng: number, lat: number, size = 0.004) {
  const corners = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
  ].map(([x, y]) => [+(lng + x * size).toFixed(6), +(lat + y * size).toFixed(6)]);
  return {
    type: 'Feature',
    properties: { adm_cd2: code, adm_nm: `서울특별시 마포구 ${name}`, sggnm: '마포구', sidonm: '서울특별시' },
    geometry: { type: 'Polygon', coordinates: [corners] },
  };
}
const geoJson = (...features) => Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));

describe('the starter list', () => {
  const app = useApp();
  const find = async (q: string) =>
    (await app.guest.ok.get(`/neighborhoods?limit=100&q=${encodeURIComponent(q)}`)).items;
  const names = async (q: string) => (await find(q)).map(({ name }) => name);

  test.each(['망원', '망원동', 'mangwon', 'Mangwon-dong', '마포구 망원', '망원'.normalize('NFD')])(
    '%s finds both Mangwons',
    async (q) => {
      expect(await names(q)).toEqual(['망원1동', '망원2동']);
    },
  );

  test('a search is taken literally, and neighbors that are not loaded are dropped', async () => {
    expect([await names('%'), await names('망원제1동')]).toEqual([[], ['망원1동']]);
    const all = await find('');
    expect(all).toHaveLength(38);
    expect(all.map(({ id }) => id)).toEqual(
      expect.arrayContaining(all.flatMap(({ adjacentIds }) => adjacentIds)),
    );
  });

  test('the phone is offered five centres in Mapo, and none in Busan', async () => {
    const { items } = await app.guest.ok.get('/neighborhoods/centres');
    const near = nearestCentres(items, { lat: 37.5556, lng: 126.9034 });
    expect([near.length, near[0].id]).toEqual([5, '1144069000']);
    expect(nearestCentres(items, { lat: 35.169, lng: 129.136 })).toEqual([]);
  });

  test('a reform retires a code in use without deleting it, and links it to what replaced it', async () => {
    const resident = await app.member();
    const file = geoJson(
      square('1144099100', '새망원1동', 126.899, 37.552),
      square(1144099200, '새망원2동', 126.895, 37.552),
    );
    expect(await importNeighborhoods(app.db, readBoundaries(file))).toEqual({
      added: 2,
      updated: 0,
      retired: 1,
    });
    expect(await importNeighborhoods(app.db, readBoundaries(file))).toEqual({
      added: 0,
      updated: 2,
      retired: 0,
    });
    expect(await find('새망원1')).toMatchObject([
      { nameEn: 'Saemangwon 1-dong', adjacentIds: ['1144069000', '1144099200'] },
    ]);
    expect(await names('망원1동')).toEqual(['새망원1동']);
    expect((await resident.ok.get('/me')).neighborhood.adjacentIds).toContain('1144099100');
  });
});

test.each([null, '126.9'])('a coordinate that is %j is refused by its place', (coordinate) => {
  const unit = square('1144099100', '새망원1동', 126.899, 37.552);
  unit.geometry.coordinates[0][2][0] = coordinate as never;
  expect(() => readBoundaries(geoJson(unit))).toThrow('at /features/0/geometry/coordinates/0/2/0');
  const topoJson = { type: 'Topology', arcs: [[[coordinate, 37.552]]], objects: {} };
  expect(() => readBoundaries(Buffer.from(JSON.stringify(topoJson)))).toThrow('at /arcs/0/0/0');
});

test('a byte-order mark changes nothing, and a wrong file is refused with its cause', () => {
  const file = geoJson(square('1144099100', '새동', 126.9, 37.5));
  expect(readBoundaries(Buffer.concat([Buffer.from('\ufeff'), file]))).toMatchObject([{ name: '새동' }]);
  expect(() => readBoundaries(Buffer.from('{}'))).toThrow('neither TopoJSON nor GeoJSON');
  expect(() => readBoundaries(geoJson(square('12', '새동', 126.9, 37.5)))).toThrow('feature 1 lacks adm_cd2');
  expect(() => readBoundaries(geoJson(square('1144099100', '새동', 950_000, 1_950_000, 500)))).toThrow(
    'degrees',
  );
});

// The country's boundaries are not part of the project; these run where a copy lies beside it.
const data = (name: string) => packagePath(`../shared/data/${name}`);

describe.runIf(existsSync(data('neighborhoods.topo.json')))('the whole country', () => {
  const app = useApp();
  const load = (name: string) => importNeighborhoods(app.db, readBoundaries(readFileSync(data(name))));

  test('loads over the starter list, and each Seoul landmark is among its five nearest', async () => {
    expect(await load('neighborhoods.topo.json')).toEqual({ added: 3520, updated: 38, retired: 0 });
    const { items } = await app.guest.ok.get('/neighborhoods/centres');
    expect(items).toHaveLength(3558);
    for (const place of JSON.parse(readFileSync(data('landmarks.json'), 'utf8')).filter(({ id }) =>
      id.startsWith('11'),
    )) {
      expect(
        nearestCentres(items, place).map(({ id }) => id),
        place.place,
      ).toContain(place.id);
    }
  });

  test('the publisher’s GeoJSON gives neighbors from shared borders, and keeps those in other provinces', async () => {
    await load('sejong-2021.geojson');
    const [town] = (await app.guest.ok.get('/neighborhoods?ids=3611025000')).items;
    expect(town.adjacentIds).toEqual(expect.arrayContaining(['3611032000', '3611036000', '3611038000']));
    expect(town.adjacentIds.some((id) => !id.startsWith('36'))).toBe(true);
  });
});
