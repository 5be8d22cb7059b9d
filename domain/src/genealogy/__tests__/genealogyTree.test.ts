import fc from 'fast-check';

import { buildGenealogyGraph, layOutGenealogy } from '..';
import { createInbredLine, createPedigreeFromOffsets } from './TestPedigree';

const ROW_HEIGHT = 100;

function buildGraph({ state }, id, generationCount = 5) {
  return buildGenealogyGraph(state, state.stock.get(id), generationCount);
}

function listIds({ nodes }) {
  return nodes.map((node) => node.id);
}

function listColumnIds(graph) {
  return layOutGenealogy(graph, ROW_HEIGHT).columns.map(({ nodes }) =>
    nodes.map(({ node }) => node.id),
  );
}

function createLargeFamily() {
  const pedigree = createInbredLine(1);
  for (let index = 0; index < 200; index++) pedigree.addStock(`child${index}`, 'F1');
  return pedigree;
}

describe('buildGenealogyGraph', () => {
  it('marks the sex of each parent', () => {
    expect(buildGraph(createInbredLine(1), 'F1').ancestors.nodes).toMatchObject([
      { id: 'A', kind: 'femaleParent' },
      { id: 'B', kind: 'maleParent' },
    ]);
  });

  it('gives an incross one node and one link', () => {
    expect(buildGraph(createInbredLine(2), 'F2', 1).ancestors).toMatchObject({
      nodes: [{ id: 'F1', kind: 'bothParents' }],
      links: [{ nearId: 'F2', farId: 'F1' }],
    });
  });

  it('stops at the generation count in both directions', () => {
    const graph = buildGraph(createInbredLine(20), 'F10', 2);

    expect(listColumnIds(graph)).toEqual([['F8'], ['F9'], ['F10'], ['F11'], ['F12']]);
  });

  it('includes once a stock that is reached by two paths', () => {
    const pedigree = createInbredLine(1)
      .addStock('left', 'F1')
      .addStock('right', 'F1')
      .addStock('child', 'left', 'right');

    expect(listIds(buildGraph(pedigree, 'child', 2).ancestors)).toEqual(['left', 'right', 'F1']);
    expect(listIds(buildGraph(pedigree, 'F1').descendants)).toEqual(['left', 'right', 'child']);
  });

  it('links the offspring of a distributed stock to its source, indirectly', () => {
    const pedigree = createInbredLine(1)
      .addDistributedStock('part', 'F1')
      .addDistributedStock('subpart', 'part')
      .addStock('child', 'subpart');

    expect(buildGraph(pedigree, 'A').descendants.links).toEqual([
      { nearId: 'A', farId: 'F1', isIndirect: false },
      { nearId: 'F1', farId: 'child', isIndirect: true },
    ]);
  });

  it('leaves out a deleted offspring', () => {
    const pedigree = createInbredLine(2).addStock('mistake', 'F1', 'F1', { deleted: true });

    expect(listIds(buildGraph(pedigree, 'F1').descendants)).toEqual(['F2']);
  });

  it('shows 5 of 200 offspring, and an overflow node that lists them all', () => {
    const { nodes } = buildGraph(createLargeFamily(), 'F1').descendants;

    expect(nodes).toHaveLength(6);
    expect(nodes[5]).toMatchObject({ kind: 'overflow', hiddenCount: 195, stocks: { length: 200 } });
  });

  it('prefers an offspring that continues the line', () => {
    const pedigree = createLargeFamily().addStock('grandchild', 'child77');

    expect(listIds(buildGraph(pedigree, 'F1').descendants)).toEqual(
      expect.arrayContaining(['child77', 'grandchild']),
    );
  });
});

describe('layOutGenealogy', () => {
  it('centres a stock between its parents, with the female above', () => {
    const { columns, rootY } = layOutGenealogy(buildGraph(createInbredLine(1), 'F1'), ROW_HEIGHT);

    expect(columns[0].nodes).toMatchObject([
      { node: { id: 'A' }, centerY: 50 },
      { node: { id: 'B' }, centerY: 150 },
    ]);
    expect(rootY).toBe(100);
  });

  it('puts a parent that is also a grandparent among the grandparents', () => {
    const pedigree = createInbredLine(1).addStock('backcross', 'F1', 'A');

    expect(listColumnIds(buildGraph(pedigree, 'backcross'))).toEqual([
      ['B', 'A'],
      ['F1'],
      ['backcross'],
    ]);
  });

  it('puts the overflow node below its siblings', () => {
    expect(listColumnIds(buildGraph(createLargeFamily(), 'F1'))[2].at(-1)).toBe('overflow-1');
  });

  function assertForArbitraryGraphs(assertLayout) {
    const offset = fc.nat(25);
    const parentOffsets = fc.array(fc.tuple(offset, offset), { minLength: 120, maxLength: 120 });
    fc.assert(
      fc.property(parentOffsets, fc.nat(119), (offsets, rootIndex) => {
        const graph = buildGraph(createPedigreeFromOffsets(offsets), `S${rootIndex}`);
        assertLayout(layOutGenealogy(graph, ROW_HEIGHT), graph);
      }),
    );
  }

  it('positions every node exactly once', () => {
    assertForArbitraryGraphs((_layout, graph) => {
      const expectedIds = [
        graph.root.id,
        ...listIds(graph.ancestors),
        ...listIds(graph.descendants),
      ];
      expect(listColumnIds(graph).flat().sort()).toEqual(expectedIds.sort());
    });
  });

  it('keeps the nodes of a column a row apart', () => {
    assertForArbitraryGraphs(({ columns }) => {
      const distances = columns.flatMap(({ nodes }) =>
        nodes.slice(1).map(({ centerY }, index) => centerY - nodes[index].centerY),
      );
      expect(Math.min(...distances)).toBeGreaterThan(ROW_HEIGHT - 1e-6);
    });
  });

  it('routes a long edge around the nodes of the columns that it crosses', () => {
    assertForArbitraryGraphs(({ columns }) => {
      const distances = columns.flatMap(({ edges }, index) =>
        edges
          .filter((edge) => edge.isContinued)
          .flatMap(({ endY }) =>
            columns[index + 1].nodes.map(({ centerY }) => Math.abs(centerY - endY)),
          ),
      );
      expect(Math.min(...distances)).toBeGreaterThan(ROW_HEIGHT / 2);
    });
  });
});
