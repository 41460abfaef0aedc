import { buildGraphFromAscii } from '../support/asciiGraph.js';
import { listRoadNames, nameWays, planThrough } from '../support/directions.js';

const SHORTCUT_MAP = `
  S--A--B--C--T
     |     |
     D-----E
`;

/** Whether the route through `stopNames` uses the shortcut ABC instead of the detour. */
function usesShortcut({ tags = {}, nodeTags, stopNames = 'ST', options }) {
  const network = buildGraphFromAscii(SHORTCUT_MAP, {
    ways: nameWays({ SA: {}, ABC: tags, ADEC: { highway: 'residential' }, CT: {} }),
    nodes: { B: nodeTags },
    gridSizeM: 2000,
  });
  return listRoadNames(planThrough(network, stopNames, options)).includes('ABC');
}

describe('access', () => {
  test.each([
    [{ access: 'no' }, false],
    [{ access: 'private' }, false],
    [{ access: 'destination' }, false],
    [{ motor_vehicle: 'agricultural;forestry' }, false],
    [{ access: 'yes', motorcar: 'no' }, false],
    [{ access: 'no', motorcar: 'yes' }, true],
    [{ access: 'permissive' }, true],
    [{ area: 'yes' }, false],
    [{ highway: 'construction' }, false],
    [{ highway: 'footway' }, false],
    [{ highway: 'service', service: 'driveway' }, false],
    [{ oneway: 'reversible' }, false],
  ])('drives through a road tagged %j: %s', (tags, expected) => {
    expect(usesShortcut({ tags })).toBe(expected);
  });

  test.each([
    [{ oneway: 'yes' }, 'ST', true],
    [{ oneway: 'yes' }, 'TS', false],
    [{ oneway: '-1' }, 'ST', false],
    [{ oneway: '-1' }, 'TS', true],
    [{ highway: 'motorway' }, 'TS', false],
    [{ highway: 'motorway', oneway: 'no' }, 'TS', true],
    [{ highway: 'motorway_link' }, 'TS', true],
  ])('drives a road tagged %j in the order %s: %s', (tags, stopNames, expected) => {
    expect(usesShortcut({ tags, stopNames })).toBe(expected);
  });

  test.each([
    [{ barrier: 'bollard' }, false],
    [{ barrier: 'bollard', bollard: 'rising' }, true],
    [{ barrier: 'block', motorcar: 'yes' }, true],
    [{ barrier: 'cattle_grid' }, true],
    [{ barrier: 'gate' }, true],
    [{ barrier: 'gate', access: 'no' }, false],
    [{ barrier: 'gate', access: 'private' }, false],
    [{ barrier: 'height_restrictor', maxheight: '1.5' }, false],
    [{ barrier: 'kerb', kerb: 'lowered' }, true],
  ])('passes a node tagged %j: %s', (nodeTags, expected) => {
    expect(usesShortcut({ nodeTags })).toBe(expected);
  });
});

describe('route options', () => {
  const ferry = { route: 'ferry', motorcar: 'yes', duration: '00:05' };

  test.each([
    [{ surface: 'gravel' }, {}, false],
    [{ surface: 'gravel' }, { mode: 'shortest' }, false],
    [{ surface: 'gravel' }, { allowUnpaved: true }, true],
    [{ toll: 'yes' }, {}, true],
    [{ toll: 'yes' }, { avoidTolls: true }, false],
    [{ highway: 'motorway' }, {}, true],
    [{ highway: 'motorway' }, { avoidMotorways: true }, false],
    [ferry, {}, true],
    [ferry, { avoidFerries: true }, false],
    [{ route: 'ferry', duration: '00:05' }, {}, false],
  ])('uses a road tagged %j with the options %j: %s', (tags, options, expected) => {
    expect(usesShortcut({ tags, options })).toBe(expected);
  });

  test('flags the gravel that leads to a stop', () => {
    const network = buildGraphFromAscii('A---B---C', {
      ways: { AB: {}, BC: { surface: 'gravel' } },
    });

    const draft = planThrough(network, 'AC');

    expect(draft.spans.map((span) => span.isUnpaved)).toEqual([undefined, true]);
  });
});

describe('turn restrictions', () => {
  const map = `
    A---B---C---D
        |   |   |
    E---F---G---H
  `;
  const ways = nameWays({ AB: {}, BC: {}, CDHG: {}, BF: {}, CG: {}, EF: {}, FG: {} });

  function listRoads(restrictions, stopNames = 'AE') {
    const network = buildGraphFromAscii(map, { ways, restrictions });
    return listRoadNames(planThrough(network, stopNames));
  }

  const DIRECT = ['AB', 'BF', 'EF'];
  const DETOUR = ['AB', 'BC', 'CG', 'FG', 'EF'];

  test.each([
    [{ to: 'BF', restriction: 'no_right_turn' }, DETOUR],
    [{ to: 'BC', restriction: 'only_straight_on' }, DETOUR],
    [{ to: 'BF', 'restriction:motorcar': 'no_right_turn' }, DETOUR],
    [{ to: 'BF', 'restriction:conditional': 'no_right_turn @ (07:00-09:00)' }, DETOUR],
    [{ to: 'BF', restriction: 'no_right_turn', except: 'bus; motorcar' }, DIRECT],
    [{ to: 'BF', restriction: 'no_right_turn_on_red' }, DIRECT],
    [{ to: 'BF', 'restriction:hgv': 'no_right_turn' }, DIRECT],
    [{ to: 'absent', restriction: 'only_straight_on' }, DIRECT],
  ])('obeys the via-node relation %j', (relation, expected) => {
    expect(listRoads([{ from: 'AB', via: 'B', ...relation }])).toEqual(expected);
  });

  const noUTurn = { from: 'AB', via: ['BF'], to: 'EF', restriction: 'no_u_turn' };

  test('avoids the whole sequence of a via-way restriction', () => {
    expect(listRoads([noUTurn])).toEqual(DETOUR);
  });

  test('allows the end of a via-way restriction from another approach', () => {
    const closeDetour = { from: 'FG', via: 'F', to: 'EF', restriction: 'no_straight_on' };

    expect(listRoads([noUTurn, closeDetour], 'CE')).toEqual(['BC', 'BF', 'EF']);
  });

  test('obeys a restriction with several via ways', () => {
    const longRestriction = { from: 'AB', via: ['BC', 'CG'], to: 'FG', restriction: 'no_u_turn' };

    expect(listRoads([noUTurn, longRestriction])).toEqual(['AB', 'BC', 'CDHG', 'FG', 'EF']);
  });

  test('obeys a restriction that starts inside another', () => {
    const first = { from: 'AB', via: 'B', to: 'BF', restriction: 'no_right_turn' };
    const outer = { from: 'AB', via: ['BC', 'CG'], to: 'CDHG', restriction: 'no_left_turn' };
    const inner = { from: 'CG', via: 'G', to: 'FG', restriction: 'no_right_turn' };

    expect(listRoads([first, outer, inner])).toEqual(['AB', 'BC', 'CDHG', 'FG', 'EF']);
  });

  test('turns round further on when that is the only legal way', () => {
    const network = buildGraphFromAscii(map, {
      ways: nameWays({ AB: {}, BC: {}, BF: {} }),
      restrictions: [{ from: 'AB', via: 'B', to: 'BF', restriction: 'no_right_turn' }],
    });

    expect(listRoadNames(planThrough(network, 'AF'))).toEqual(['AB', 'BC', 'BF']);
  });

  test('obeys a restriction at a stop on its junction', () => {
    const restriction = { from: 'AB', via: 'B', to: 'BF', restriction: 'no_right_turn' };

    expect(listRoads([restriction], 'ABE')).toEqual(DETOUR);
  });
});

describe('speed', () => {
  test.each([
    [{ maxspeed: '80' }, 'AB', 80],
    [{ maxspeed: '55 mph' }, 'AB', 89],
    [{ maxspeed: '80', 'maxspeed:backward': '60' }, 'BA', 60],
    [{ maxspeed: 'DE:rural' }, 'AB', undefined],
  ])('reads the limit of %j in the order %s as %s km/h', (tags, stopNames, expected) => {
    const network = buildGraphFromAscii('A---B', { ways: { AB: tags } });

    expect(planThrough(network, stopNames).spans[0].speedLimitKph).toBe(expected);
  });

  test('takes much longer on hairpins than on a straight road of the same class', () => {
    const map = `
       BC    JK
      A  D  I  L

         E  H  M
          FG

      X-----------------------------------Y
    `;
    const network = buildGraphFromAscii(map, {
      ways: { ABCDEFGHIJKLM: {}, XY: {} },
      gridSizeM: 12,
    });

    const [hairpins, straight] = [planThrough(network, 'AM'), planThrough(network, 'XY')];

    const getPace = (draft) => draft.durationS / draft.distanceM;
    expect(getPace(hairpins) / getPace(straight)).toBeGreaterThan(2);
  });
});
