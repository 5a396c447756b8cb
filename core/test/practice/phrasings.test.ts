import { expect, it } from 'vitest';
import { summariseText } from './support';

it.each([
  ['junctions, about 10 km, avoid motorways', { skill: 'junctions' }],
  ['Roundabouts', { skill: 'roundabouts' }],
  ['round abouts', { skill: 'roundabouts' }],
  ['rounabouts', { skill: 'roundabouts' }],
  ['ROUNDABOTS!!', { skill: 'roundabouts' }],
  ['mini-roundabouts', { skill: 'roundabouts' }],
  ['turning right at roundabouts', { skill: 'roundabouts' }],
  ['juntions', { skill: 'junctions' }],
  ['T-junctions and crossroads', { skill: 'junctions' }],
  ['left and right turns', { skill: 'junctions' }],
  ['right-hand turns', { skill: 'right_turns' }],
  ['rigth turns', { skill: 'right_turns' }],
  ['turning left', { skill: 'left_turns' }],
  ['trafic lights', { skill: 'traffic_lights' }],
  ['practise dual carriageways', { skill: 'dual_carriageways' }],
  ['duel carraigeway', { skill: 'dual_carriageways' }],
  ['back roads', { skill: 'country_roads' }],
  ['quite roads', { skill: 'quiet_roads' }],
  ['housing estates', { skill: 'quiet_roads' }],
])('reads the skill in "%s"', (text, expected) => {
  expect(summariseText(text)).toEqual(expected);
});

it.each([
  ['8k', 8],
  ['about 5 miles', 8],
  ['7,5km', 7.5],
  ['7.5 KM', 7.5],
  ['ten km', 10],
  ['twenty-five kilometers', 25],
  ['seven and a half km', 7.5],
  ['12 kilometeres', 12],
  ['8-10km', 9],
  ['between 4 and 6 km', 5],
  ['5,000 m', 5],
  ['a couple of miles', 3.2],
  ['half an hour', 12.5],
  ['1/2 hour', 12.5],
  ['an hour', 25],
  ['an hour and a half', 37.5],
  ['1h30', 37.5],
  ['1 hour 12 mins', 30],
  ['three quarters of an hour', 18.8],
  ['12 mins', 5],
  ['20 minutes or 6 km', 6],
  ['about 15', 15],
  ['50 km/h zones, 6km', 6],
  ['test in 2 weeks', 10],
  ['lesson at 5', 10],
])('reads the distance in "%s" as %d km', (text, km) => {
  expect({ km: 10, ...summariseText(text) }).toEqual({ km });
});

it.each([
  ['no motorways or dual carriageways', { avoid: 'dual_carriageways' }],
  ['avoid tolls, motorways and dual carriageways', { avoid: 'tolls,dual_carriageways' }],
  ['avoid motorways tolls dual carriageways', { avoid: 'tolls,dual_carriageways' }],
  ['toll-free roundabouts', { skill: 'roundabouts', avoid: 'tolls' }],
  ['w/o tolls', { avoid: 'tolls' }],
  ['avoid motorways, junctions, 12 km', { skill: 'junctions', km: 12 }],
  ['no tolls roundabouts', { skill: 'roundabouts', avoid: 'tolls' }],
  ['no tolls and lots of roundabouts', { skill: 'roundabouts', avoid: 'tolls' }],
  ['no tolls, dual carriageway practice', { skill: 'dual_carriageways', avoid: 'tolls' }],
  ['dual carriageways should be avoided', { avoid: 'dual_carriageways' }],
  ['junctions, tolls are fine', { skill: 'junctions' }],
  ['I don’t mind dual carriageways', {}],
  ['avoid roundabouts', { noticeCount: 1 }],
  ['no tolls or roundabouts', { avoid: 'tolls', noticeCount: 1 }],
  ['no tolls, roundabouts or lights', { avoid: 'tolls', noticeCount: 2 }],
  ["I don't want to practise roundabouts", { noticeCount: 1 }],
  ['anything but roundabouts', { noticeCount: 1 }],
  ['no roundabouts just junctions', { skill: 'junctions', noticeCount: 1 }],
  ['left turns instead of right turns', { skill: 'left_turns', noticeCount: 1 }],
  ["I'm not good at roundabouts", { skill: 'roundabouts' }],
  ['never done a dual carriageway', { skill: 'dual_carriageways' }],
  ['no more than 6km of junctions', { skill: 'junctions', km: 6 }],
])('reads the negation in "%s"', (text, expected) => {
  expect(summariseText(text)).toEqual(expected);
});

it.each([
  ['roundabouts near Douglas 8k no tolls', { place: 'Douglas', skill: 'roundabouts', km: 8, avoid: 'tolls' }],
  ['douglas roundabouts', { place: 'douglas', skill: 'roundabouts' }],
  ['no tolls near Douglas', { place: 'Douglas', avoid: 'tolls' }],
  ['around Dún Laoghaire around 5km', { place: 'Dún Laoghaire', km: 5 }],
  ['in Blackrock, Co. Louth, 6 km', { place: 'Blackrock, Co. Louth', km: 6 }],
  ['from Main Street, Midleton', { place: 'Main Street, Midleton' }],
  ['Carrick-on-Shannon junctions', { place: 'Carrick-on-Shannon', skill: 'junctions' }],
  ['new ross', { place: 'new ross' }],
  ['near Limerick Junction', { place: 'Limerick Junction' }],
  ['near the Kinsale Road Roundabout', { place: 'Kinsale Road Roundabout', skill: 'roundabouts' }],
  ['near Narnia', { place: 'Narnia' }],
  ['near narnia 5km', { place: 'narnia', km: 5 }],
  ['roundabouts, Narnia', { place: 'Narnia', skill: 'roundabouts' }],
  ['narnia roundabouts', { skill: 'roundabouts', noticeCount: 1 }],
  ['near the Dublin Road', { place: 'Dublin Road' }],
  ['near Cork airport', { place: 'Cork airport' }],
  ['in Douglas, Co. Kerry', { place: 'Douglas, Co. Kerry' }],
  ['near the hospital', { place: 'the hospital' }],
  ['junctions with Clara in my Ford', { skill: 'junctions' }],
  ['junctions in the rain at night', { skill: 'junctions' }],
  ['junctions, avoid Douglas', { skill: 'junctions', noticeCount: 1 }],
  ['from Douglas to Carrigaline', { place: 'Douglas', noticeCount: 1 }],
])('reads the place in "%s"', (text, expected) => {
  expect(summariseText(text)).toEqual(expected);
});

it.each([
  ['half an hour of right turns', { skill: 'right_turns', km: 12.5 }],
  ['hill starts', { noticeCount: 1 }],
  ['parallel parking and roundabouts', { skill: 'roundabouts', noticeCount: 1 }],
  ['reverse around a corner', { noticeCount: 1 }],
  ['3 point turns', { noticeCount: 1 }],
  ['motorway driving', { noticeCount: 1 }],
  ['roundabouts and traffic lights', { skill: 'roundabouts', noticeCount: 1 }],
  ['Wilton test route', { place: 'Wilton', noticeCount: 1 }],
  ['100km', { km: 40, noticeCount: 1 }],
])('reports what it cannot honour in "%s"', (text, expected) => {
  expect(summariseText(text)).toEqual(expected);
});
