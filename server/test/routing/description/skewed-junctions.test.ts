import { describe, expect, it } from 'vitest';
import { getPrompts, ONE_WAY, PRIMARY, TRAFFIC_LIGHTS } from './route-fixture';

it('calls a shallow right turn across a main road a turn, not a fork', async () => {
  const diagram = `
    N  E



    c



    S`;

  expect(await getPrompts({ diagram, ways: { ScN: PRIMARY, cE: {} } }, 'SE')).toEqual([
    'Take the next road on the right.',
  ]);
});

it('does not call two branches a fork when a road in line lies between them', async () => {
  const diagram = `
    W   N E


        c


        S`;

  expect(await getPrompts({ diagram, ways: { ScN: {}, cW: {}, cE: {} } }, 'SW')).toEqual([
    'Take the next road on the left.',
  ]);
});

it('calls lanes that part gradually on a bend a fork', async () => {
  const diagram = `
       L R



    c


    S`;
  const ways = { Sc: ONE_WAY, cL: ONE_WAY, cR: ONE_WAY };

  expect(await getPrompts({ diagram, ways }, 'SR')).toEqual(['At the fork, keep right.']);
});

it('does not call the start of a straight one-way street a slip road', async () => {
  const diagram = `
    W         N


         m


         X    c


              S`;
  const street = { ...ONE_WAY, name: 'Mill Street' };
  const ways = { ScN: { name: 'Main Street' }, cmW: street, Xm: ONE_WAY };

  expect(await getPrompts({ diagram, ways }, 'SW')).toEqual(['Take the next road on the left.']);
});

it('announces the turn across the opposite carriageway at the end of a turn lane', async () => {
  const diagram = `
      N     E


        c


          X
        S`;
  const ways = { Sc: { highway: 'primary_link', ...ONE_WAY }, NcX: { ...PRIMARY, ...ONE_WAY }, cE: {} };

  expect(await getPrompts({ diagram, ways }, 'SE')).toEqual(['Take the next road on the right.']);
});

it('does not say left where that would point at a no-entry street', async () => {
  const diagram = `
    N


    W--c---E


       S`;

  expect(await getPrompts({ diagram, ways: { ScN: {}, WcE: ONE_WAY }, nodes: { c: TRAFFIC_LIGHTS } }, 'SN')).toEqual([
    'At the traffic lights, go straight ahead.',
  ]);
});

describe('three similar roads of which either pair could be the through road', () => {
  const diagram = `
    W


       c---E


       S`;

  it('gives the side to keep to', async () => {
    expect(await getPrompts({ diagram, ways: { Sc: {}, cW: {}, cE: {} } }, 'SW')).toEqual([
      'At the junction, keep left.',
    ]);
  });

  it('is silent when the name shows that the route follows the through road', async () => {
    expect(await getPrompts({ diagram, ways: { ScW: { name: 'Bog Road' }, cE: {} } }, 'SW')).toEqual([]);
  });
});

describe('a T-junction that is mapped as several nodes', () => {
  it('is not a crossroads when a street leaves opposite its slip lane', async () => {
    const diagram = `
            N


      W-----m--c------E


               t


               S`;
    const ways = { WmcE: PRIMARY, Stc: {}, tm: { highway: 'primary_link', ...ONE_WAY }, mN: {} };

    expect(await getPrompts({ diagram, ways, gridSizeM: 9 }, 'SE')).toEqual(['At the end of the road, turn right.']);
  });

  it('is a turn when a sharper road leaves only after it', async () => {
    const diagram = `
                      E



                 m--------X



            c
         W


            S`;
    const ways = { Wc: PRIMARY, cmE: PRIMARY, Sc: PRIMARY, mX: {} };
    const nodes = { c: TRAFFIC_LIGHTS, m: TRAFFIC_LIGHTS };

    expect(await getPrompts({ diagram, ways, nodes, gridSizeM: 4.5 }, 'SE')).toEqual([
      'At the traffic lights, turn right.',
    ]);
  });
});
