import type { Neighborhood, neighborhoodQuery } from '@dodam/domain/schemas/account/neighborhoods';
import type { z } from 'zod';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/db';
import type { Boundary } from '../../libs/boundaries';
import type { NeighborhoodRow } from '../../models/account/neighborhoods';
import {
  allCentres,
  allNeighborhoods,
  pageNeighborhoods,
  saveNeighborhoods,
} from '../../repository/account/neighborhoods';

const squeeze = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.·,-]/g, '');

// People type the postal name (망원동) or the official one (망원제1동) for 망원1동.
function searchTextOf({ name, nameEn, district, districtEn, province, provinceEn }: Neighborhood): string {
  const numberless = [name, nameEn].map((form) => form.replace(/\d/g, ''));
  const official = name.replace(/\d/, '제$&');
  const city = province.replace(/(특별자치|특별|광역)시$/, '시');
  const forms = [name, nameEn, ...numberless, official, district, districtEn, province, city, provinceEn];
  return [...new Set(forms.map(squeeze))].join(' ');
}

export const searchNeighborhoods = (ctx: Context, query: z.output<typeof neighborhoodQuery>) =>
  pageNeighborhoods(
    ctx.db,
    { words: (query.q ?? '').split(/\s+/).map(squeeze), ids: query.ids?.split(',') },
    query,
  );

export const centres = async (ctx: Context) => ({ items: await allCentres(ctx.db), nextCursor: null });

/** Adjacency is symmetric, and names only neighborhoods that are loaded. */
function linkNeighbors(rows: NeighborhoodRow[]): NeighborhoodRow[] {
  const links = new Map(rows.map(({ id }) => [id, new Set<string>()]));
  for (const { id, adjacentIds } of rows) {
    for (const other of adjacentIds.filter((other) => other !== id && links.has(other))) {
      links.get(id)?.add(other);
      links.get(other)?.add(id);
    }
  }
  return rows.map((row) => ({ ...row, adjacentIds: [...(links.get(row.id) ?? [])].sort() }));
}

/**
 * Adds and updates, and deletes nothing. A code that the file no longer has, on land that it covers, is retired
 * and made a neighbor of what replaced it, so that its people keep their feed and their caregivers.
 */
export const importNeighborhoods = (db: Db, units: Boundary[]) =>
  db.transaction(async () => {
    const stored = new Map((await allNeighborhoods(db)).map((row) => [row.id, row]));
    const inFile = new Set(units.map(({ id }) => id));
    const imported = units.map(({ contains: _, romanized, ...unit }): NeighborhoodRow => {
      const before = stored.get(unit.id);
      // A name that someone spelled beats one spelled by rule.
      const { nameEn, districtEn, provinceEn } = romanized && before?.name === unit.name ? before : unit;
      const row = { ...unit, nameEn, districtEn, provinceEn };
      return { ...row, searchText: searchTextOf(row), retired: false };
    });
    let retired = 0;
    const others = [...stored.values()]
      .filter(({ id }) => !inFile.has(id))
      .map((row) => {
        const successor = row.retired ? undefined : units.find((unit) => unit.contains(row));
        if (!successor) return row;
        retired++;
        return {
          ...row,
          retired: true,
          adjacentIds: [...row.adjacentIds, successor.id, ...successor.adjacentIds],
        };
      });
    await saveNeighborhoods(db, linkNeighbors([...imported, ...others]));
    const updated = units.filter(({ id }) => stored.has(id)).length;
    return { added: units.length - updated, updated, retired };
  });
