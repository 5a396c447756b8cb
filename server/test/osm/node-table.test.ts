import { expect, it } from 'vitest';
import { NodeTable } from '../../src/osm/node-table';

it('finds every node after growing, with ids that differ only above 32 bits', () => {
  const ids = Array.from({ length: 5000 }, (_, index) => index * 2 ** 32 + 7);
  const nodeTable = new NodeTable();

  ids.forEach((id) => nodeTable.addNode({ type: 'node', id, lat: 53, lon: -8 }));

  expect(ids.map((id) => nodeTable.findIndex(id))).toEqual([...ids.keys()]);
});

it('returns null for an unknown id', () => {
  expect(new NodeTable().findCoordinate(1)).toBeNull();
});
