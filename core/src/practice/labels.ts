import type { AvoidOption, Skill } from '../api';

export const SKILL_LABELS: Record<Skill, string> = {
  roundabouts: 'Roundabouts',
  junctions: 'Junctions',
  right_turns: 'Right turns',
  left_turns: 'Left turns',
  traffic_lights: 'Traffic lights',
  dual_carriageways: 'Dual carriageways',
  country_roads: 'Country roads',
  quiet_roads: 'Quiet roads',
};

export const AVOID_LABELS: Record<AvoidOption, string> = {
  motorways: 'Motorways',
  tolls: 'Tolls',
  dual_carriageways: 'Dual carriageways',
};
